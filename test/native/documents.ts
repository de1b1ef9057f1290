import { File, Paths } from 'expo-file-system';

import { codedError } from './module';

/** Where the pickers leave their copies. Gives the file's address. */
export function putInCache(path: string, text: string): string {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);

  return file.uri;
}

/** SharingModule.swift and .kt. */
export class FakeSharing {
  /** What the other app read. */
  readonly received: { uri: string; text: string }[] = [];
  private closeSheet: (() => void) | null = null;

  async shareAsync(uri: string, options: object): Promise<void> {
    if (this.closeSheet) throw codedError('ERR_SHARING_IN_PROGRESS', 'Another share is under way');

    const closed = new Promise<void>((resolve) => (this.closeSheet = resolve));
    this.received.push({ uri, text: await new File(uri).text(), ...options });

    return closed;
  }

  close(): void {
    this.closeSheet?.();
    this.closeSheet = null;
  }
}

/** DocumentPickerModule.swift and .kt. */
export class FakeDocumentPicker {
  /** The file that the person picks, or null if they cancel. */
  choice: { name: string; text: string } | null = null;

  async getDocumentAsync({ type }: { type: string[] }): Promise<object> {
    // Neither system knows GPX's type, so any narrower filter greys such a file out.
    if (!this.choice || !type.includes('*/*')) return { canceled: true, assets: null };

    const { name, text } = this.choice;
    const uri = putInCache(`DocumentPicker/${name}`, text);

    return { canceled: false, assets: [{ uri, name, size: text.length }] };
  }
}
