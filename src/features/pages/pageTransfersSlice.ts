import {createSlice} from '@reduxjs/toolkit';

type PageTransfersState = {};

declare module '../../shared/store/types' {
  interface RootState {
    pageTransfers: PageTransfersState;
  }
}

const initialState: PageTransfersState = {};

export const pageTransfersSlice = createSlice({
  name: 'pageTransfers',
  initialState,
  reducers: {},
});
