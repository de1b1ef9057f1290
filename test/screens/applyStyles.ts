import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync('npx', ['tailwindcss', '--input', 'src/theme/global.css'], {
  cwd: join(__dirname, '../../mobile'),
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

/** Turns classes into styles for one test, as Metro and NativeWind do for a phone. */
export function applyStyles(): void {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
