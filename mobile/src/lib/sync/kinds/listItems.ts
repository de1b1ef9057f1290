export const listItemKinds = {};
