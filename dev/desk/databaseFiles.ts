const PAUSE_MS = 50;
const TRIES = 200;

/** Tries to open it for writing, and writes nothing. */
async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();

    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** After a reload, the last page's SQLite worker can hold its files a moment longer than its page. */
export async function waitForDatabases(): Promise<void> {
  const storage = await navigator.storage.getDirectory();
  const folder = await storage.getDirectoryHandle('expo-sqlite', { create: true });

  for await (const entry of folder.values()) {
    if (!(entry instanceof FileSystemFileHandle)) continue;

    for (let tries = 0; tries < TRIES && (await isHeld(entry)); tries++) {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }
}
