import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import { type LineOffer, lineOfferApi, type NewLineOffer } from '@cengia/core/lineOffers';

import { TRIDENTINA } from './factories';
import type { TestMember } from './testServer';

/** A line due north from a route of the catalogue, which is cable from its second point on. */
export function aLineOffer(routeId = TRIDENTINA.id, length = 5): NewLineOffer {
  const { lat = 0, lng = 0 } = bundledRoutes.find(({ id }) => id === routeId) ?? {};

  return {
    id: randomUUID(),
    routeId,
    line: {
      points: Array.from({ length }, (_point, at) => [lat + at / 10_000, lng, 2000 + at]),
      cable: [1, length - 2],
    },
  };
}

export function offerLine(member: TestMember, body = aLineOffer()): Promise<LineOffer> {
  return member.call(lineOfferApi.create, { body });
}
