// Checks what `npm run build` left in mobile/dist.
import { join } from 'node:path';

import { faultsOf, readExport } from './bundles';

for (const platform of ['ios', 'android'] as const) {
  const built = readExport(join(__dirname, '../../mobile/dist'), platform);
  console.log(`${platform}: ${(built.bytes / 1e6).toFixed(2)} MB, ${built.sources.length} modules`);

  for (const fault of faultsOf(built)) {
    console.error(`The ${platform} export ${fault}`);
    process.exitCode = 1;
  }
}
