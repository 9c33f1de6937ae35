import { createSlice } from '@reduxjs/toolkit';

export const backupSlice = createSlice({ name: 'backup', initialState: {}, reducers: {} });
