import { createAction } from '@reduxjs/toolkit';

/** Replaces the rider's data. The payload is `{ locations, gear, checklist, settings }`. */
export const riderDataLoaded = createAction('riderData/loaded');
