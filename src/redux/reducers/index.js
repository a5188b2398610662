import {combineReducers} from '@reduxjs/toolkit';
import jobs from './jobsSlice';
import materials from './materialsSlice';
import plans from './plansSlice';
import projects from './projectsSlice';
import recovery from './recoverySlice';
import settings from './settingsSlice';

export const rootReducer = combineReducers({
  jobs,
  materials,
  settings,
  projects,
  plans,
  recovery,
});
