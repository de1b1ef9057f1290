import type { PickedFile } from '@cengia/core/importing';

/** A folder that the system never empties. Store names, not addresses: its path can change. */
export interface Folder {
  /** Moves a file from the cache into the folder. */
  keep: (sourceUri: string, name: string) => Promise<void>;
  write: (name: string, bytes: Uint8Array) => Promise<void>;
  names: () => Promise<string[]>;
  /** An address that an image can show, or null if there is no such file. */
  uriOf: (name: string) => Promise<string | null>;
  /** Null if there is no such file. */
  bytesOf: (name: string) => Promise<Uint8Array | null>;
  /** What a `FormData` takes to upload the file, or null if there is no such file. */
  formPartOf: (name: string, type: string) => Promise<Blob | null>;
  remove: (name: string) => Promise<void>;
  /** Removes the folder with all that it holds. */
  erase: () => Promise<void>;
}

export interface Files {
  folder: (name: string) => Folder;
  /**
   * Lets the person choose files, and gives them to `read`, after which no copy of them is left.
   * Null if they chose none.
   */
  withPicked: <Result>(
    options: { multiple: boolean },
    read: (files: PickedFile[]) => Promise<Result>,
  ) => Promise<Result | null>;
  /** Removes what a member leaves in the cache: exports, and copies of picked photos and files. */
  clearCache: () => Promise<void>;
}
