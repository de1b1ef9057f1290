import type { RouteFormValues } from './values';

/** The form's parts, and the fields in each. Two fields belong to two parts. */
const FIELDS = {
  day: [
    'approachMin',
    'durationMin',
    'descentMin',
    'dayMin',
    'dayAscentM',
    'approachAscentM',
    'approachLengthM',
    'dayTop',
  ],
  figures: ['durationMin', 'gainM', 'lengthM', 'altMinM', 'altMaxM', 'difficulty', 'features'],
  access: ['parking', 'parkingName', 'dayFrom', 'usesLift', 'lift', 'trailhead', 'access'],
  cable: [
    'position',
    'startKnown',
    'startAltM',
    'startsAt',
    'exit',
    'exitAltM',
    'endsAt',
    'trails',
  ],
  down: ['wayDown', 'dayTakes', 'dayTo', 'earlyExit', 'hut'],
  season: ['season', 'aspect', 'cautions'],
  place: ['name', 'altNames', 'position', 'region', 'country', 'massif', 'municipality'],
  closure: ['closure'],
} satisfies Record<string, (keyof RouteFormValues)[]>;

export type Topic = keyof typeof FIELDS;
export const TOPICS = Object.keys(FIELDS) as Topic[];

/** Whether the form's errors, or its changed fields, name one of the topic's. */
export function touches(topic: Topic, fields: object): boolean {
  return FIELDS[topic].some((name) => name in fields);
}

/** The topic that holds most of the form's errors, if it has any. */
export function faultiest(errors: object): Topic | undefined {
  const faultsIn = (topic: Topic): number => FIELDS[topic].filter((name) => name in errors).length;

  return TOPICS.filter(faultsIn).sort((a, b) => faultsIn(b) - faultsIn(a))[0];
}
