import {parseDraft} from '~config/draft';
import {JOB_FORM} from '~config/jobForm';
import {encodeRecord} from '~config/records';
import {DEFAULT_SETTINGS} from '~config/settingsForm';

const FIRST_TIMESTAMP = Date.UTC(2027, 0, 4);

/** Builds a job record from typed inputs; `frame` and `art` are "WxH". */
export const createSampleJob = ({frame, art, ...otherInputs}, index) => {
  const [frameW, frameH] = frame.split('x');
  const [artW, artH] = art.split('x');
  const inputs = {
    mountStyle: 'matted',
    quantity: '1',
    frameW,
    frameH,
    artW,
    artH,
    ...otherInputs,
  };
  const {values, errors, isValid} = parseDraft(
    JOB_FORM,
    {inputs},
    DEFAULT_SETTINGS,
  );
  if (!isValid) {
    throw new Error(
      `Sample job ${index} is invalid: ${JSON.stringify(errors)}`,
    );
  }
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    createdAt: FIRST_TIMESTAMP + index,
    updatedAt: FIRST_TIMESTAMP + index,
    ...encodeRecord(JOB_FORM, values, DEFAULT_SETTINGS.unit),
  };
};
