import { showPage } from './desk';

/** Long enough, as a rule, for the page before a reload to let go. */
const PATIENCE_MS = 1500;

/** A browser lets one tab at a time open the app's SQLite files. Waits until this one may. */
export async function claimTab(): Promise<void> {
  const claimed = new Promise<boolean>((resolve) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve(true));

    void navigator.locks.request('cengia', holdForever);
  });
  const patience = new Promise<boolean>((resolve) => setTimeout(resolve, PATIENCE_MS, false));

  if (await Promise.race([claimed, patience])) return;

  const page = await showPage(
    <main className="desk">
      <aside>
        <h1>Cengia</h1>
        <p>
          The preview is already open in another tab. It will start here when you close that one.
        </p>
      </aside>
    </main>,
  );

  await claimed;
  page.unmount();
}
