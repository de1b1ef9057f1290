import { once } from 'node:events';
import { join } from 'node:path';

import { build } from 'esbuild';

import { PREVIEW_ROOT, runExpo } from '../../../dev/launch/expo';

const SCRIPTS = join(PREVIEW_ROOT, 'dist/_expo/static/js/web');

/** Builds the preview once for all tests. `REUSE_EXPORT=1` keeps the last build. */
export default async function exportPreview(): Promise<void> {
  if (process.env.REUSE_EXPORT) return;

  const [code] = await once(runExpo('export', '--platform', 'web', '--no-minify'), 'exit');
  if (code !== 0) throw new Error('The preview did not build');

  // It comes out as small as with Metro's minifier, which takes a third of the build's time.
  await build({
    absWorkingDir: SCRIPTS,
    entryPoints: ['*.js'],
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
    // The project's settings would put every library in strict mode.
    tsconfigRaw: {},
  });
}
