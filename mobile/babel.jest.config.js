const { presets } = require('./babel.config');

const [[expo, options], ...others] = presets;

/** Importing these does something. */
const EAGER = ['expo', 'expo-asset', 'expo-task-manager'];

// Each test file loads the app afresh. Like Metro's inline requires, this loads only what it uses.
const lazyImports = (name) => !EAGER.includes(name);

module.exports = { presets: [[expo, { ...options, lazyImports }], ...others] };
