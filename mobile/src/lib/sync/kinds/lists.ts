export const listKinds = {};
