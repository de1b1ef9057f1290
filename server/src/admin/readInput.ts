import { readFileSync, statSync } from 'node:fs';

const MEGABYTE = 1024 * 1024;

function readText(path: string, maxMegabytes: number): string {
  const file = statSync(path, { throwIfNoEntry: false });

  if (!file) throw new Error('There is no such file');
  if (file.isDirectory()) throw new Error('This is a folder. Name the files in it');
  if (file.size > maxMegabytes * MEGABYTE)
    throw new Error(`The file is larger than ${maxMegabytes} MB`);

  return readFileSync(path, 'utf8');
}

/** Reads a file that the operator named. Whatever goes wrong, the error names that file. */
export function readInput<Content>(
  path: string,
  maxMegabytes: number,
  parse: (text: string) => Content,
): Content {
  try {
    return parse(readText(path, maxMegabytes));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}
