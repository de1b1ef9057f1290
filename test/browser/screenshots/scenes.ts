import { expect, type Locator } from '@playwright/test';

import { DEMO_ROUTES } from '../../../dev/demo/routes';
import { demoId } from '../../../dev/demo/stage';
import { TRIDENTINA } from '../../support/factories';
import { discs, searchFor } from '../support/map';
import type { Phone } from '../support/phone';
import { photoTiles } from '../support/photos';

const TOWER_PATH = `/route/${DEMO_ROUTES.tower.id}`;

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

async function lists(phone: Phone): Promise<void> {
  await phone.open('/lists');
  await expect(phone.text('Demo weekend')).toBeVisible();
}

async function group(phone: Phone): Promise<void> {
  await phone.open(`/group/${demoId('group', 'Demo Rope Team')}`);
  await phone.tab('Feed').click();
}

async function gallery(phone: Phone): Promise<void> {
  await phone.open(TOWER_PATH);
  await phone.tab('Gallery').click();
  await expect(photoTiles(phone).first()).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
  await scrollUnderTitleBar(phone.tab('Gallery'));
}

async function rankings(phone: Phone): Promise<void> {
  await phone.open('/rankings');
  await expect(phone.text('Most climbed')).toBeVisible();
}

/** Each scene brings the phone to one screen of the strip. */
export const STRIPS = [
  { name: 'overview', colorScheme: 'light', scenes: [map, nearCorvara, route, logbook] },
  { name: 'on-the-day', colorScheme: 'dark', scenes: [plan, routeMap, day, emergency] },
  { name: 'together', colorScheme: 'light', scenes: [lists, group, gallery, rankings] },
] as const;
