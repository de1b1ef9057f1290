export const groupKinds = {};
