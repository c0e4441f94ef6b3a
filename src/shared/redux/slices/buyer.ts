import { createSlice } from '@reduxjs/toolkit';

export const buyerSlice = createSlice({
  name: 'buyer',
  initialState: {},
  reducers: {},
});
