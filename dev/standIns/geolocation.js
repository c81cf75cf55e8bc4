export const positionProvider = {};
export const placeNamer = {};
