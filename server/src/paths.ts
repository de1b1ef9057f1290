import { join } from 'node:path';

/** A file or folder that ships beside `src/`. The build sits at the same depth, in `dist/`. */
export function shippedPath(name: string): string {
  return join(__dirname, '..', name);
}
