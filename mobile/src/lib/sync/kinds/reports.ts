export const reportKinds = {};
