export const STORAGE_SCENARIOS = {};
