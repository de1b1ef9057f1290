/** Every file of the router, as Metro gathers them. */
export const screens = require.context('../app');
