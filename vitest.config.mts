import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const PATIENCE_MS = 60_000;

function isSlow({ moduleId }: TestSpecification): boolean {
  return /\/(test\/simulation|test\/deployment|src\/admin)\//.test(moduleId);
}

/** Vitest starts with the largest files. These are small, and would run on alone at the end. */
class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const sorted = await super.sort(files);

    return [...sorted.filter(isSlow), ...sorted.filter((file) => !isSlow(file))];
  }
}

// Plain logic and the API. What needs React Native is a `.test.tsx`, which Jest runs.
export default defineConfig({
  // The app's own would choose each library's build for React Native.
  tsconfig: 'tsconfig.json',
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{core,server,mobile,dev,test,bench,survey}/**/*.test.ts'],
    // A worker loads the server once for all its files, so a test must undo what it fakes.
    isolate: false,
    maxWorkers: '100%',
    sequence: { sequencer: SlowFirst },
    // The server's days and weeks are Rome's. In another zone, "today" differs for hours each day.
    env: { TZ: 'Europe/Rome' },
    // Nothing is timed. A wait has as long as its test, and not the default of one second.
    testTimeout: PATIENCE_MS,
    hookTimeout: PATIENCE_MS,
    expect: { poll: { timeout: PATIENCE_MS } },
  },
});
