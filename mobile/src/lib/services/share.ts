export interface SharedFile {
  name: string;
  text: string;
  mimeType: string;
  /** Apple's name for the file's type. */
  uti: string;
}

/** The system's share sheet. Closing it without sharing is no error. */
export interface ShareSheet {
  link: (link: { title: string; url: string }) => Promise<void>;
  text: (text: string) => Promise<void>;
  /** Saves the file in the cache, and offers it. */
  file: (file: SharedFile) => Promise<void>;
}
