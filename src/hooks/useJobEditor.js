import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {v4 as createUuid} from 'uuid';
import {JOB_FORM, NEW_JOB_VALUES, createCopyName} from '~config/jobForm';
import {decodeRecord, encodeRecord} from '~config/records';
import {useToasts} from '~providers/ToastProvider';
import {selectChosenProject} from '~redux/selectors/projects';
import {selectJobById} from '~redux/selectors/worksheet';
import useDiscardGuard from './useDiscardGuard';
import useJobActions from './useJobActions';
import useJobForm from './useJobForm';

/** Both ids are fixed when the editor opens, so a repeated save adds one job. */
const readInitialState = (state, jobId) => {
  const job = selectJobById(state, jobId);
  const project = selectChosenProject(state)?.name ?? '';
  return {
    job,
    id: job?.id ?? createUuid(),
    copyId: createUuid(),
    values: job ? decodeRecord(JOB_FORM, job) : {...NEW_JOB_VALUES, project},
  };
};

const createRecord = ({values, settings}, overrides) => {
  const now = Date.now();
  const jobValues = Object.fromEntries(
    Object.keys(JOB_FORM.fields).map(name => [name, values[name]]),
  );
  return {
    ...encodeRecord(JOB_FORM, jobValues, settings.unit),
    ...overrides,
    createdAt: overrides.createdAt ?? now,
    updatedAt: now,
  };
};

/** Edits the job with `jobId`, or a new job if it is undefined. */
const useJobEditor = jobId => {
  const store = useStore();
  const navigation = useNavigation();
  const actions = useJobActions();
  const {showToast} = useToasts();
  const [{job, id, copyId, values}] = useState(() =>
    readInitialState(store.getState(), jobId),
  );
  const form = useJobForm(values);
  const returnToJobs = useDiscardGuard(form.isEdited);

  // Stable identities keep the header and footer from rendering on each keystroke.
  const saveWithChanges = useLatestCallback(async changes => {
    const overrides = {id, createdAt: job?.createdAt, ...changes};
    if (!(await actions.saveJob(createRecord(form, overrides)))) {
      return;
    }
    returnToJobs();
    // A new row is appended, so it may be off screen.
    if (!job) {
      showToast('Job added');
    }
  });

  const duplicateJob = useLatestCallback(async () => {
    const room = createCopyName(form.values.room);
    const copy = createRecord(form, {id: copyId, room, isDone: false});
    if (await actions.saveJob(copy)) {
      navigation.setParams({jobId: copyId, isNewCopy: true});
      showToast('Duplicate saved');
    }
  });

  const deleteJob = async () => {
    if (await actions.deleteJob(id)) {
      returnToJobs();
    }
  };

  return {
    job,
    form,
    saveJob: () => saveWithChanges({}),
    toggleDone: () => saveWithChanges({isDone: !values.isDone}),
    duplicateJob,
    deleteJob,
  };
};

export default useJobEditor;
