export const fileTransfer = {};
