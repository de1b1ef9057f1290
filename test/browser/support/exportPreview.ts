import { once } from 'node:events';

import { runExpo } from '../../../dev/launch/expo';

/** Builds the preview once for all tests. `REUSE_EXPORT=1` keeps the last build. */
export default async function exportPreview(): Promise<void> {
  if (process.env.REUSE_EXPORT) return;

  const [code] = await once(runExpo('export', '--platform', 'web'), 'exit');
  if (code !== 0) throw new Error('The preview did not build');
}
