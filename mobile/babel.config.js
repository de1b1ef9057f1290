module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // These shorten each of the thousands of modules. docs/releasing.md says what they rest on.
  assumptions: {
    constantReexports: true,
    enumerableModuleMeta: true,
    noIncompleteNsImportDetection: true,
  },
};
