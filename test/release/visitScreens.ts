// Runs both phones' bundles against the dev server, and opens every screen of the router.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { inspect } from 'node:util';

import { DEMO_ACCOUNTS } from '../../dev/server/accounts';
import { CHOICE_PATH, CHOOSER_PATH } from '../../dev/server/testLogins';
import { startTestServer } from '../support/testServer';
import { everyAddress } from './addresses';
import { bundleIn, type Platform } from './bundles';
import { Phone } from './phone';

const FOLDER = join(__dirname, '../../mobile/dist/plain');
const MEMBER = DEMO_ACCOUNTS.seasoned.name;
const TASK_SUCCEEDED = 1;

/** These have no text inside them, so a screen reader has only their label. */
const NEEDS_LABEL = /Switch$|TextInput(View)?$/;

let step = 'the start';

function fail(fault: unknown): void {
  console.error(`At ${step}:`, inspect(fault).slice(0, 2000));
  process.exitCode = 1;
}

/** The release build, stopped short of the bytecode that Node cannot run. */
function exportBundles(): void {
  const options = ['--no-bytecode', '--no-minify', '--output-dir', FOLDER];

  execFileSync('npm', ['run', 'build', '--workspace', 'mobile', '--', ...options]);
}

async function browse(page: string): Promise<string> {
  if (page.includes('/signed-in?')) return page;

  const chosen = page.replace(`${CHOOSER_PATH}?`, `${CHOICE_PATH}?login_hint=${MEMBER}&`);
  const reply = await fetch(chosen, { redirect: 'manual', headers: { 'User-Agent': 'iPhone' } });

  return browse(String(reply.headers.get('location')));
}

async function visit(phone: Phone, address: string): Promise<void> {
  const before = phone.display.texts.join();

  phone.openLink(`cengia:/${address}`);
  // The map is drawn from the launch on. Any other screen must change what is written.
  await phone.until('it to open', () => address === '/' || phone.display.texts.join() !== before);
  await phone.settle();

  for (const { type, props } of phone.display.views) {
    if (NEEDS_LABEL.test(type) && !props.accessibilityLabel) fail(`A ${type} has no label`);
  }
}

async function tour(platform: Platform, apiUrl: string, addresses: string[]): Promise<void> {
  const phone = new Phone({ platform, apiUrl, browse, onError: fail });

  step = `${platform}'s background task`;
  phone.load(bundleIn(FOLDER, platform));
  await phone.settle();
  if ((await phone.tasks.wake()) !== TASK_SUCCEEDED) fail('It failed');

  step = `${platform}'s sign-in`;
  phone.show();
  await phone.press('Skip');
  await phone.press('Sign in with Google');
  phone.openLink('cengia://profile');
  await phone.until(MEMBER, () => phone.display.texts.includes(MEMBER));

  for (const address of addresses) {
    step = `${platform}'s ${address}`;
    await visit(phone, address);
  }

  console.log(`${platform}: signed in and opened ${addresses.length} screens`);
}

async function main(): Promise<void> {
  if (!process.env.REUSE_EXPORT) exportBundles();

  const server = await startTestServer({ demoData: true });

  try {
    const addresses = await everyAddress(server.member(MEMBER, 'moderator'));

    for (const platform of ['ios', 'android'] as const) await tour(platform, server.url, addresses);
  } finally {
    await server.stop();
  }
}

process.on('uncaughtException', fail).on('unhandledRejection', fail);

// The apps' timers would keep the process alive.
void main()
  .catch(fail)
  .then(() => process.exit());
