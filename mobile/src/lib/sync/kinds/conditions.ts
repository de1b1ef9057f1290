export const conditionKinds = {};
