import './desk.css';

import { loadFonts } from '@cengia/mobile/src/theme/loadFonts';
import { type ReactNode, useState } from 'react';
import { createRoot, type Root } from 'react-dom/client';

import { isSignalCut, setSignalCut } from '../standIns/connection';
import { sendTestPush } from '../standIns/push';
import { WalkControl } from './WalkControl';

const DESK_MIN_WIDTH = 760;

function Desk(): ReactNode {
  const [cut, setCut] = useState(isSignalCut);

  function toggleSignal(): void {
    setSignalCut(!cut);
    setCut(!cut);
  }

  return (
    <main className="desk">
      <iframe title="Cengia" src={location.href} />
      <aside>
        <h1>Cengia</h1>
        <p>The phone app in a browser, against a server on this computer.</p>
        <label>
          <input type="checkbox" role="switch" checked={cut} onChange={toggleSignal} />
          Cut the connection
        </label>
        <p>Check in or make a list with it cut, then bring it back and watch them go.</p>
        <button onClick={sendTestPush}>Send a test notification</button>
        <p>It lands in the inbox, on the profile of whoever is signed in.</p>
        <WalkControl />
      </aside>
    </main>
  );
}

export function wantsDesk(): boolean {
  return window === window.top && window.innerWidth >= DESK_MIN_WIDTH;
}

/** Draws a page of the preview's own, in the place of the app. */
export async function showPage(page: ReactNode): Promise<Root> {
  await loadFonts();

  const root = createRoot(document.getElementById('root') ?? document.body);
  root.render(page);

  return root;
}

/** On a desktop, the app runs in a phone-sized frame beside a few controls. */
export async function showDesk(): Promise<void> {
  await showPage(<Desk />);
}
