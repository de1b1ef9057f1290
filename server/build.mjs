import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Core is TypeScript source, so it goes into the bundle, with the libraries that only it uses.
  external: Object.keys(dependencies).filter((name) => name !== '@cengia/core'),
});
