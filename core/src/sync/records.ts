import type { z } from 'zod';

import { parseKnown } from '../api';
import { blockSchema } from '../blocks';
import { checkInSchema } from '../checkins';
import { conditionReportSchema, hiddenSightingSchema } from '../conditions';
import { correctionSchema } from '../corrections';
import { favouriteSchema } from '../favourites';
import { groupSchema } from '../groups';
import { importSchema } from '../imports';
import { noticeSchema } from '../inbox';
import { lineOfferSchema } from '../lineOffers';
import { groupNoteSchema, listItemSchema, listSchema } from '../lists';
import { meSchema } from '../members';
import { kitTickSchema, outingAnswerSchema, outingSchema } from '../outings';
import { ownClimbSchema, ownRouteSchema } from '../ownRoutes';
import { photoLikeSchema, photoSchema } from '../photos';
import { reportSchema } from '../reports';
import { reviewSchema } from '../reviews';
import { tipSchema } from '../tips';

/** Every type of record that a member's phones keep a copy of. */
export const recordSchemas = {
  me: meSchema,
  checkIn: checkInSchema,
  ownRoute: ownRouteSchema,
  ownClimb: ownClimbSchema,
  import: importSchema,
  conditionReport: conditionReportSchema,
  hiddenSighting: hiddenSightingSchema,
  favourite: favouriteSchema,
  group: groupSchema,
  list: listSchema,
  listItem: listItemSchema,
  groupNote: groupNoteSchema,
  outing: outingSchema,
  outingAnswer: outingAnswerSchema,
  kitTick: kitTickSchema,
  photo: photoSchema,
  photoLike: photoLikeSchema,
  review: reviewSchema,
  tip: tipSchema,
  report: reportSchema,
  block: blockSchema,
  correction: correctionSchema,
  lineOffer: lineOfferSchema,
  notice: noticeSchema,
};

export type RecordType = keyof typeof recordSchemas;

export type OwnRecord<Type extends RecordType> = z.output<(typeof recordSchemas)[Type]>;

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type);
}

/** Phones parse what they stored, so a field that is new since a release needs a default. */
export function parseRecord<Type extends RecordType>(type: Type, record: unknown): OwnRecord<Type> {
  return parseKnown<unknown>(recordSchemas[type], record) as OwnRecord<Type>;
}
