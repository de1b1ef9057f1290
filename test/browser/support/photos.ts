import type { Locator } from '@playwright/test';

import { aPicture } from '../../support/photos';
import type { Phone } from './phone';

/** Taps a button that opens the picker, and chooses files in it. */
export async function choosePhotos(button: Locator, files: Buffer[]): Promise<void> {
  const opening = button.page().waitForEvent('filechooser');
  await button.click();

  const chooser = await opening;
  await chooser.setFiles(
    files.map((buffer, index) => ({ name: `IMG_${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export async function pictures(count: number): Promise<Buffer[]> {
  return Array<Buffer>(count).fill(await aPicture().toBuffer());
}

/** The tiles of the gallery, the logbook or the profile that is in front. */
export function photoTiles(phone: Phone): Locator {
  return phone.button(/^Photo by /);
}
