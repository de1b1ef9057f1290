export const favouriteKinds = {};
