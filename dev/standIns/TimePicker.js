export const TimePicker = null;
