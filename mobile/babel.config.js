module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Marks each of the thousands of modules with an assignment, which is shorter than a call.
  assumptions: { enumerableModuleMeta: true },
};
