import {createSlice} from '@reduxjs/toolkit';
import {updateRecord} from '~config/records';
import {DEFAULT_SETTINGS, SETTINGS_FORM} from '~config/settingsForm';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** `payload` holds parsed values of SETTINGS_FORM other than the unit. */
    updateSettings: (state, {payload}) =>
      updateRecord(SETTINGS_FORM, state, payload),

    /** The jobs and materials slices convert their records on this action too. */
    switchUnit: (state, {payload: unit}) =>
      updateRecord(SETTINGS_FORM, state, {}, unit),
  },
});

export const {updateSettings, switchUnit} = settingsSlice.actions;
export default settingsSlice.reducer;
