import { createSlice } from '@reduxjs/toolkit';

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState: { edits: [] },
  reducers: {},
  selectors: { selectUnsentCount: ({ edits }) => edits.length },
});

export const { selectUnsentCount } = editQueueSlice.selectors;
