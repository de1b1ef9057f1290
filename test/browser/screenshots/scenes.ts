import { expect, type Locator } from '@playwright/test';

import { DEMO_ROUTES } from '../../../dev/demo/routes';
import { demoId } from '../../../dev/demo/stage';
import { TRIDENTINA } from '../../support/factories';
import { choose } from '../support/forms';
import { discs } from '../support/map';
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

async function checkIn(phone: Phone): Promise<void> {
  await phone.open(`${TOWER_PATH}/check-in`);
  await choose(phone, '5 stars');
  await phone.page.getByRole('checkbox', { name: 'Dry' }).click();
}

async function profile(phone: Phone): Promise<void> {
  await phone.open('/profile');
  await expect(phone.text('Check-ins per month')).toBeVisible();
}

async function savedList(phone: Phone): Promise<void> {
  await phone.open(`/list/${demoId('list', 'Demo weekend')}`);
  await phone.button('Save for offline').click();
  await expect(phone.text('Ready with no signal')).toBeVisible();
}

async function track(phone: Phone): Promise<void> {
  await phone.open(TOWER_PATH);
  await expect(phone.text('Height profile')).toBeVisible();
  await scrollUnderTitleBar(phone.figure('Map of the route'));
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
  { name: 'overview', colorScheme: 'light', scenes: [map, route, checkIn, profile] },
  { name: 'on-the-day', colorScheme: 'dark', scenes: [savedList, track, plan, emergency] },
  { name: 'together', colorScheme: 'light', scenes: [lists, group, gallery, rankings] },
] as const;
