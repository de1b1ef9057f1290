import type { Page } from '@cengia/core/api';
import { asInstant } from '@cengia/core/days';

import { romeDay } from '../scores/periods';

/** The minute of a check-in or a photo says where its member is right now. Others learn the day. */
export function dayOnly(instant: string): string {
  return asInstant(romeDay(instant));
}

export function withDayOnly<Item extends { createdAt: string }>(item: Item): Item {
  return { ...item, createdAt: dayOnly(item.createdAt) };
}

/** Every page of other members' doings goes out through here. */
export function withDaysOnly<Item extends { createdAt: string }>(page: Page<Item>): Page<Item> {
  return { items: page.items.map(withDayOnly), next: page.next };
}
