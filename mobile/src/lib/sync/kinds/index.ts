import { blockKinds } from './blocks';
import { checkInKinds } from './checkIns';
import { conditionKinds } from './conditions';
import { correctionKinds } from './corrections';
import { favouriteKinds } from './favourites';
import { groupNoteKinds } from './groupNotes';
import { groupKinds } from './groups';
import { importKinds } from './imports';
import type { RecordKey, WriteKind } from './kind';
import { lineOfferKinds } from './lineOffers';
import { listItemKinds } from './listItems';
import { listKinds } from './lists';
import { meKinds } from './me';
import { noticeKinds } from './notices';
import { outingAnswerKinds } from './outingAnswers';
import { outingKinds } from './outings';
import { ownRouteKinds } from './ownRoutes';
import { photoKinds } from './photos';
import { reportKinds } from './reports';
import { reviewKinds } from './reviews';
import { tipKinds } from './tips';

/** Every kind of write. Parents come first, since lost records are sent again in this order. */
const kinds = {
  ...meKinds,
  ...importKinds,
  ...checkInKinds,
  ...ownRouteKinds,
  ...conditionKinds,
  ...photoKinds,
  ...favouriteKinds,
  ...groupKinds,
  ...listKinds,
  ...listItemKinds,
  ...groupNoteKinds,
  ...outingKinds,
  ...outingAnswerKinds,
  ...reviewKinds,
  ...tipKinds,
  ...reportKinds,
  ...blockKinds,
  ...correctionKinds,
  ...lineOfferKinds,
  ...noticeKinds,
};

export type WriteName = keyof typeof kinds;

type PayloadOf<Kind> = Kind extends WriteKind<infer Payload> ? Payload : never;

export type Write = {
  [Name in WriteName]: { kind: Name; payload: PayloadOf<(typeof kinds)[Name]> };
}[WriteName];

export const writeNames = Object.keys(kinds) as WriteName[];

/** For the queue, which checks each payload on the way in and then treats all kinds alike. */
export function kindOf(write: { kind: WriteName }): WriteKind<unknown> {
  return kinds[write.kind];
}

export function targetOf(write: { kind: WriteName; payload: unknown }): RecordKey {
  return kindOf(write).target(write.payload);
}
