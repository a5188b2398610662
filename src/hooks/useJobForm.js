import {useState} from 'react';
import {listMissingFields} from '~config/draft';
import {
  JOB_EDITOR_FORM,
  changeJobInput,
  computeDraftGeometry,
  createJobDraft,
  isJobDraftEdited,
  parseJobDraft,
} from '~config/jobDraft';
import {listFieldLabels} from '~config/jobDraftTools';
import useSettings from './useSettings';

/** Says why Save is disabled, or returns null if it is not. */
const describeBlockers = (errors, missingFields) => {
  const invalidFields = Object.keys(errors).filter(
    name => !missingFields.includes(name),
  );
  const clauses = [
    missingFields.length > 0 && `enter ${listFieldLabels(missingFields)}`,
    invalidFields.length > 0 && `correct ${listFieldLabels(invalidFields)}`,
  ].filter(Boolean);
  return clauses.length > 0 ? `To save, ${clauses.join('; ')}.` : null;
};

/** Holds the editor's draft. The result is a value for FormContext. */
const useJobForm = initialValues => {
  const settings = useSettings();
  const [draft, updateDraft] = useState(() =>
    createJobDraft(initialValues, settings),
  );
  const [touchedFields, setTouchedFields] = useState({});

  const changeInput = (name, input) => {
    updateDraft(current => changeJobInput(current, name, input, settings));
    setTouchedFields(current => ({...current, [name]: true}));
  };

  const parsed = parseJobDraft(draft, settings);
  const content = {inputs: draft.inputs, values: parsed.values};
  const [initialContent] = useState(content);
  const missingFields = listMissingFields(draft, parsed.errors);
  const visibleErrors = Object.entries(parsed.errors).filter(
    ([name]) => touchedFields[name] || !missingFields.includes(name),
  );

  return {
    fields: JOB_EDITOR_FORM.fields,
    inputs: draft.inputs,
    errors: Object.fromEntries(visibleErrors),
    settings,
    changeInput,
    draft,
    updateDraft,
    values: parsed.values,
    geometry: computeDraftGeometry(parsed),
    isValid: parsed.isValid,
    isEdited: isJobDraftEdited(content, initialContent),
    blockerText: describeBlockers(parsed.errors, missingFields),
  };
};

export default useJobForm;
