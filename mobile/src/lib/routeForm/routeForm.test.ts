import { bundledRoutes } from '@cengia/core/catalogue';
import { type FactChanges, type Route, routeSchema } from '@cengia/core/routes';
import { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';
import { describe, expect, it } from 'vitest';

import { routeFormSchema } from './schema';
import { formValues, type RouteFormValues } from './values';

const TODAY = '2026-07-10';
const WINTER = { reason: 'Test winter', checkedOn: '2025-10-01', from: '11-01', until: '05-15' };

const t = ((key: string) => key) as TFunction;
const route = routeSchema.parse({ ...bundledRoutes[0], closure: WINTER });
const opened = formValues(new Format('en'), route);

function changesOf(values: RouteFormValues, to: Route = route): FactChanges {
  return routeFormSchema(t, TODAY, to).parse(values).changes;
}

describe("the form of a route's facts", () => {
  it.each(['en-GB', 'en-US', 'it', 'de'])(
    'changes no route by only being saved, in %s',
    (locale) => {
      const format = new Format(locale);

      for (const each of bundledRoutes)
        expect(changesOf(formValues(format, each), each)).toEqual({});
    },
  );

  it('sends a position whole when half of it changes', () => {
    const position = `${route.lat}, 6.9412345`;

    expect(changesOf({ ...opened, position, parking: '' })).toMatchObject({
      lat: route.lat,
      lng: 6.94123,
    });
  });

  it('leaves an estimate blank, so that typing the same figure confirms it', () => {
    const guessed = { ...route, dayAscentM: 700, estimated: ['dayAscentM'] };
    const values = formValues(new Format('en'), guessed);

    expect(values.dayAscentM).toBe('');
    expect(changesOf({ ...values, dayAscentM: '700' }, guessed)).toEqual({ dayAscentM: 700 });
  });

  it('makes one fact of several fields, and none of blank ones', () => {
    const full = { ...route, dayTop: { name: 'Peak', altM: 3000 } };

    const values: RouteFormValues = {
      ...opened,
      dayFrom: { kind: 'hut', name: ' High hut ', altM: '2.400 m' },
      dayTop: { name: '', altM: '' },
      wayDown: { how: ['abseil'], via: 'Gully; Meadow,', trails: '' },
    };

    expect(changesOf(values, full)).toEqual({
      dayFrom: { kind: 'hut', name: 'High hut', altM: 2400 },
      dayTop: null,
      wayDown: { how: ['abseil'], via: ['Gully', 'Meadow'], trails: [] },
    });
  });

  it.each<[Partial<RouteFormValues>, string]>([
    [{ season: { from: 6, until: null } }, 'fault.season'],
    [{ dayTop: { name: 'Peak', altM: '' } }, 'fault.metres'],
    [{ durationMin: '3h 01', dayMin: '2h 01' }, 'times_at_odds'],
    [{ exit: '60.5, 10.5' }, 'exit_too_far'],
  ])('refuses %j', (values, fault) => {
    expect(() => changesOf({ ...opened, ...values })).toThrow(fault);
  });

  it('dates a closure today when it is changed or checked again, and lifts it', () => {
    const closureWith = (values: Partial<RouteFormValues['closure']>): unknown =>
      changesOf({ ...opened, closure: { ...opened.closure, ...values } }).closure;

    expect(closureWith({ until: '1.6.' })).toEqual({ ...WINTER, until: '06-01', checkedOn: TODAY });
    expect(closureWith({ checkedToday: true })).toEqual({ ...WINTER, checkedOn: TODAY });
    expect(closureWith({ kind: 'lasting' })).toEqual({ reason: WINTER.reason, checkedOn: TODAY });
    expect(closureWith({ kind: 'none', from: 'half typed' })).toBeNull();
  });
});
