export interface FileLabel {
  name: string;
  mimeType: string;
  /** Apple's name for the file's type. */
  uti: string;
}

interface SharedFile extends FileLabel {
  text: string;
}

export type WriteBytes = (bytes: Uint8Array) => void;

/** The system's share sheet. Closing it without sharing is no error. */
export interface ShareSheet {
  link: (link: { title: string; url: string }) => Promise<void>;
  text: (text: string) => Promise<void>;
  /** Saves the file in the cache, and offers it. */
  file: (file: SharedFile) => Promise<void>;
  /** The same for a file too large for memory. If `fill` rejects, nothing is offered or kept. */
  stream: (file: FileLabel, fill: (write: WriteBytes) => Promise<void>) => Promise<void>;
}
