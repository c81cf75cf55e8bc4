export const MapPicker = null;
