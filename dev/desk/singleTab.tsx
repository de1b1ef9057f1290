import { showPage } from './desk';

/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 1500;

/** A browser lets one tab at a time open the app's SQLite files. False if another has them. */
export async function claimTab(): Promise<boolean> {
  const claimed = await new Promise<boolean>((resolve) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve(true));

    navigator.locks
      .request('cengia', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdForever)
      .catch(() => resolve(false));
  });

  if (!claimed) {
    await showPage(
      <main className="desk">
        <aside>
          <h1>Cengia</h1>
          <p>The preview is already open in another tab. Close that one, then reload this page.</p>
        </aside>
      </main>,
    );
  }

  return claimed;
}
