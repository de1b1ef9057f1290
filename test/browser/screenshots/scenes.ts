import { expect, type Locator } from '@playwright/test';

import { demoId } from '../../../dev/demo/stage';
import { TRIDENTINA } from '../../support/factories';
import { discs, searchFor } from '../support/map';
import type { Phone } from '../support/phone';

const PASTED_LIST = [
  'Ferrata Colodri, May 2014',
  'Ferrata Che Guevara 17/10/2014',
  'Ferrata Lipella, Aug 2015, with Anna',
  'Ferrata degli Alpini, 2016',
  'Ferrata Tomaselli 21/08/2016',
];

function scrollUnderTitleBar(part: Locator): Promise<void> {
  return part.evaluate((element) => {
    element.style.scrollMarginTop = '92px';
    element.scrollIntoView();
  });
}

async function map(phone: Phone): Promise<void> {
  await phone.open();

  // Markers are named only once the map has finished drawing.
  await expect(discs(phone).first()).toBeVisible();
}

async function route(phone: Phone): Promise<void> {
  await phone.open(`/route/${TRIDENTINA.id}`);
  await expect(phone.text(/^Climbed/)).toBeVisible();
}

async function nearCorvara(phone: Phone): Promise<void> {
  await searchFor(phone, 'Corvara');
  await phone
    .button(/^Corvara/)
    .first()
    .click();
  await expect(phone.text('Ideas near Corvara').first()).toBeVisible();
}

async function logbook(phone: Phone): Promise<void> {
  await phone.open('/profile');
  await phone.tab('Logbook').click();
}

async function routeMap(phone: Phone): Promise<void> {
  await phone.open(`/route/${TRIDENTINA.id}`);
  await scrollUnderTitleBar(phone.figure('Map of the route'));
}

async function day(phone: Phone): Promise<void> {
  await phone.button('Start the day').click();
  await expect(phone.text(/in a straight line/)).toBeVisible();
}

async function plan(phone: Phone): Promise<void> {
  await phone.open(`/route/${TRIDENTINA.id}/plan`);
  await expect(phone.text('Start of the cable')).toBeVisible();
}

async function emergency(phone: Phone): Promise<void> {
  await phone.open('/emergency');
  await expect(phone.figure('Latitude')).toBeVisible();
}

async function outing(phone: Phone): Promise<void> {
  await phone.open(`/outing/${demoId('outing', 'Saturday')}`);
  await expect(phone.text('Tell someone')).toBeVisible();
}

async function list(phone: Phone): Promise<void> {
  await phone.open(`/list/${demoId('list', 'A week in the Brenta')}`);
  await expect(phone.button('Show on map')).toBeVisible();
}

async function massif(phone: Phone): Promise<void> {
  await phone.open('/massif/sella');
  await expect(phone.text(/easiest first$/)).toBeVisible();
}

async function importReview(phone: Phone): Promise<void> {
  await phone.open('/import');
  await phone.button(/^Paste a list/).click();
  await phone.page.getByLabel('Your list').fill(PASTED_LIST.join('\n'));
  await phone.button('Read the list').click();
  await expect(phone.text('Which one was it?').first()).toBeVisible();
}

/** Each scene brings the phone to one screen of the strip. */
export const STRIPS = [
  { name: 'overview', colorScheme: 'light', scenes: [map, nearCorvara, route, logbook] },
  { name: 'on-the-day', colorScheme: 'dark', scenes: [plan, routeMap, day, emergency] },
  { name: 'together', colorScheme: 'light', scenes: [massif, list, outing, importReview] },
] as const;
