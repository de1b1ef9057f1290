// ESLint's and knip's own checks pass over a cycle that has a type import in it.
export default {
  forbidden: [
    { name: 'no-import-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycle-of-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(core/src|server/src/features)/' },
      to: { circular: true },
    },
    {
      name: 'no-feature-in-shared-parts',
      severity: 'error',
      from: { path: '^mobile/src/components/ui/' },
      to: { path: '^mobile/src/components/(?!ui/)' },
    },
  ],
  options: {
    includeOnly: '^(core|server|mobile)/(app|src)/',
    // A test may look at its feature through any other.
    exclude: '\\.test\\.',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
