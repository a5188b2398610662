/** The chosen project, by name key. Projects themselves are derived from jobs. */
import {createSlice} from '@reduxjs/toolkit';
import {getNameKey} from '~utils/text';
import {addJobs, saveJob, updateJobs} from './jobsSlice';

/** Returns to All if the chosen project would hide any of `jobs`. */
const showJobs = (state, jobs) => {
  if (jobs.some(job => getNameKey(job.project) !== state.chosenKey)) {
    state.chosenKey = null;
  }
};

const projectsSlice = createSlice({
  name: 'projects',
  initialState: {chosenKey: null},
  reducers: {
    chooseProject: (state, {payload: key}) => {
      state.chosenKey = key;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(saveJob, (state, {payload: job}) => showJobs(state, [job]))
      .addCase(addJobs, (state, {payload: jobs}) => showJobs(state, jobs))
      .addCase(updateJobs, (state, {payload: {changes}}) => {
        if (changes.project) {
          state.chosenKey = getNameKey(changes.project);
        }
      });
  },
});

export const {chooseProject} = projectsSlice.actions;
export default projectsSlice.reducer;
