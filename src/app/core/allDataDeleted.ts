import { createAction } from '@reduxjs/toolkit';

/** Each slice that holds the user's data goes back to its initial state on this. */
export const allDataDeleted = createAction('allDataDeleted');
