import type { Phone } from './phone';

/** A screen, a sheet or a dialog of the demo data, and the way to it from the one before. */
export interface Stop {
  name: string;
  /** Sets the scene for this stop and those after it. */
  first?: (phone: Phone) => Promise<unknown>;
  path?: string;
  /** The names of buttons, tabs or choices. */
  taps?: (string | RegExp)[];
  /** A text that is there once it has loaded. */
  shows: string | RegExp;
  /** The button that puts it away, where it would cover the next. */
  leave?: string;
}

async function goTo(phone: Phone, { first, path, taps = [], shows }: Stop): Promise<void> {
  const { page } = phone;

  await first?.(phone);
  if (path) await phone.follow(path);

  for (const name of taps) {
    const choice = page.getByRole('radio', { name, exact: true });

    await phone.button(name).or(phone.tab(name)).or(choice).first().click();
  }

  await phone.text(shows).first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}

/** Goes to each stop in turn, and has it looked at. */
export async function tour(
  phone: Phone,
  stops: Stop[],
  look: (name: string) => Promise<void>,
): Promise<void> {
  for (const stop of stops) {
    await goTo(phone, stop);
    await look(stop.name);

    if (stop.leave) {
      await phone.button(stop.leave).last().click();
      await phone.text(stop.shows).first().waitFor({ state: 'hidden' });
    }
  }
}
