import { utils, write } from '@e965/xlsx';

import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';

const ROWS = [
  ['Data', 'Ferrata', 'Con chi'],
  ['03/04/19', 'Pisciadù', 'Anna'],
  ['ago 2016', 'Bocchette'],
  ['da fare', 'Costantini'],
];

const WORKBOOK = {
  name: 'ferrate.xlsx',
  mimeType: 'application/octet-stream',
  buffer: write(utils.book_new(utils.aoa_to_sheet(ROWS)), { type: 'buffer', compression: true }),
};

test('a newcomer brings a workbook, answers its questions, and later undoes it', async ({
  phone,
}) => {
  const { page } = phone;

  await phone.open('/profile');
  await phone.chooseAccount('Nina');
  await page.getByRole('searchbox').fill(TRIDENTINA.name);
  await page.getByRole('checkbox', { name: TRIDENTINA.name }).click();
  await page.getByRole('searchbox').clear();
  await phone.button(/^Bring your history/).click();

  const choosing = page.waitForEvent('filechooser');
  await phone.button('Choose files').click();
  await (await choosing).setFiles(WORKBOOK);

  await page.getByRole('radio', { name: '3 Apr 2019' }).click();
  await page.getByRole('radio', { name: 'Bocchette Alte' }).click();
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.button('Add 2 climbs').click();

  await expect(phone.text('Ferrata delle Bocchette Alte')).toBeVisible();
  await expect(phone.text(/with Anna/i)).toBeVisible();

  await phone.launch('/import');
  await phone.button('Undo ferrate.xlsx').click();
  await phone.button('Undo').click();
  await phone.expectToast('The import is undone');

  await phone.follow('/profile');
  await expect(phone.figure('Routes')).toHaveText(/1$/);
});
