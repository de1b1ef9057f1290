/** A file that is read piece by piece, so that an archive is never in memory as a whole. */
export interface PickedFile {
  name: string;
  size: number;
  slice: (start: number, end: number) => Promise<Uint8Array>;
}

export function fileOf(name: string, bytes: Uint8Array): PickedFile {
  return { name, size: bytes.length, slice: async (start, end) => bytes.subarray(start, end) };
}

/** Whether the bytes begin with these, given as the characters of the same numbers. */
export function beginsWith(bytes: Uint8Array, mark: string): boolean {
  return [...mark].every((character, at) => bytes[at] === character.charCodeAt(0));
}
