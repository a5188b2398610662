/**
 * Stored worksheets that could not be read in full.
 *   problem      why the worksheet read at this launch is incomplete, or null
 *   pendingText  its text, until it has been copied to a backup key
 *   backups      the texts under the backup keys
 */
import {createSlice} from '@reduxjs/toolkit';

const recoverySlice = createSlice({
  name: 'recovery',
  initialState: {problem: null, pendingText: null, backups: []},
  reducers: {
    updateRecovery: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {updateRecovery} = recoverySlice.actions;
export default recoverySlice.reducer;
