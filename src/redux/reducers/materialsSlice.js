import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_MATERIALS, MATERIALS_FORM} from '~config/materialsForm';
import {updateRecord} from '~config/records';
import {switchUnit} from './settingsSlice';

const materialsSlice = createSlice({
  name: 'materials',
  initialState: DEFAULT_MATERIALS,
  reducers: {
    /** `payload` holds parsed values of MATERIALS_FORM and `updatedAt`. */
    updateMaterials: (state, {payload}) =>
      updateRecord(MATERIALS_FORM, state, payload),

    resetMaterials: (state, {payload: {updatedAt}}) =>
      updateRecord(MATERIALS_FORM, DEFAULT_MATERIALS, {updatedAt}, state.unit),
  },
  extraReducers: builder => {
    builder.addCase(switchUnit, (state, {payload: unit}) =>
      updateRecord(MATERIALS_FORM, state, {}, unit),
    );
  },
});

export const {updateMaterials, resetMaterials} = materialsSlice.actions;
export default materialsSlice.reducer;
