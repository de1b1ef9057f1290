import { expect, it } from 'vitest';

import { parseRecord, type RecordType } from './records';
import released from './released/0.1.2.json';

it.each(Object.entries(released))('loads a %s that a phone stored in 0.1.2', (type, record) => {
  expect(parseRecord(type as RecordType, record)).toMatchObject(record);
});

it('does not load a record of another shape', () => {
  expect(() => parseRecord('checkIn', { ...released.checkIn, date: 20250701 })).toThrow('date');
});
