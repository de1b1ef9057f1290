export const correctionKinds = {};
