import type { Grade, RouteFacts } from '../routes';
import { readGrade } from '../typed';

/** The scales that can be shown beside Hüsler's K. */
export const GRADE_SCALES = ['austrian', 'italian'] as const;
export type GradeScale = (typeof GRADE_SCALES)[number];

type GradedRoute = Pick<RouteFacts, 'difficulty' | 'sourceGrade' | 'country'>;

/** A bare grade, or a route, whose source may give its grade on another scale. */
export type Graded = Grade | GradedRoute;

/** The steps of each scale that a K roughly spans, from the easiest. */
const STEPS: Record<GradeScale, Record<Grade, string[]>> = {
  austrian: {
    1: ['A'],
    2: ['A/B', 'B'],
    3: ['B/C', 'C'],
    4: ['C/D', 'D'],
    5: ['D/E', 'E'],
    6: ['E', 'E/F', 'F'],
  },
  italian: { 1: ['F'], 2: ['PD'], 3: ['PD', 'D'], 4: ['D'], 5: ['MD'], 6: ['ED'] },
};

const ITALIAN_WORDS = new Map([
  ['facile', 'F'],
  ['poco difficile', 'PD'],
  ['difficile', 'D'],
  ['molto difficile', 'MD'],
  ['estremamente difficile', 'ED'],
]);

const LETTERS = /\b[A-F](?:\/[A-F])?\b\+?/g;

/** The one step that a source's note, such as `OSM name C/D` or `SAT EEA-PD`, gives on each scale. */
const READERS: Record<GradeScale, (note: string) => string | undefined> = {
  // The alphabet runs from easy to hard, and a route goes by its hardest section.
  austrian: (note) => (/EEA|[AEMPT]D/.test(note) ? undefined : note.match(LETTERS)?.sort().at(-1)),
  // A lone D or F could be Austrian.
  italian: (note) =>
    ITALIAN_WORDS.get(note.toLowerCase()) ?? /(?:EEA[ -]|^(?=[PME]D$))(\w+)$/.exec(note)?.[1],
};

export function kOf(graded: Graded): Grade {
  return typeof graded === 'number' ? graded : graded.difficulty;
}

/** A step that two grades share counts only for the one that it reads as, or an easier one. */
function agrees(step: string, grade: Grade, scale: GradeScale): boolean {
  return STEPS[scale][grade].includes(step) && (readGrade(step) ?? grade) >= grade;
}

function ownStep(route: GradedRoute, scale: GradeScale): string | undefined {
  // The French scale borrows letters of both, and means other things by them.
  if (route.sourceGrade === null || route.country === 'FR') return undefined;

  return route.sourceGrade
    .split(';')
    .map((note) => READERS[scale](note.trim()))
    .find((step) => step !== undefined && agrees(step, route.difficulty, scale));
}

/** What a K roughly spans on another scale, such as `C/D–D`. */
export function roughRange(grade: Grade, scale: GradeScale): string {
  const steps = STEPS[scale][grade];

  return [...new Set([steps[0], steps.at(-1)])].join('–');
}

/** The source's own step where it agrees with K, or else K's rough range, marked "≈". */
export function onScale(graded: Graded, scale: GradeScale): string {
  const own = typeof graded === 'number' ? undefined : ownStep(graded, scale);

  return own ?? `≈${roughRange(kOf(graded), scale)}`;
}

/** `K4`, or with a second scale `K4 (C/D)`. */
export function gradeText(graded: Graded, scale: GradeScale | null): string {
  return scale ? `K${kOf(graded)}\u00A0(${onScale(graded, scale)})` : `K${kOf(graded)}`;
}
