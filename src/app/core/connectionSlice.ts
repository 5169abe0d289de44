import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (_connection, { payload: isOnline }: PayloadAction<boolean>) => ({ isOnline }),
  },
  selectors: { selectIsOnline: ({ isOnline }) => isOnline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
