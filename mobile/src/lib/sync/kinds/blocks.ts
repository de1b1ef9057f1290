export const blockKinds = {};
