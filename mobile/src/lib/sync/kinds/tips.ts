export const tipKinds = {};
