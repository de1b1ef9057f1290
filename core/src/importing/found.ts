import type { CheckInForm } from '../checkins';
import type { Grade } from '../routes';

/** `2016-08-14`, `2016-08` or `2016`, or empty if it is not known. */
export type KnownDate = string;

/** Where a climb was found, for the member to know it by. */
export interface Source {
  file: string;
  sheet?: string;
  /** From 1, as a spreadsheet or an editor shows it. */
  row?: number;
  /** Of a recording, whose name is often only a number. */
  day?: KnownDate;
  /** What it says there. */
  text: string;
}

type Doubt =
  /** Several routes fit, or one nearly does. */
  | 'which'
  /** It may be a walk or a rock climb in that place. */
  | 'if_ferrata'
  /** It may have been an attempt. */
  | 'if_finished';

export type Omission =
  'heading' | 'total' | 'wish' | 'other_sport' | 'no_ferrata' | 'repeated' | 'by_choice';

export type Verdict =
  | { is: 'route'; routeId: string }
  /** With the routes to offer, the likeliest first. */
  | { is: 'doubtful'; doubt: Doubt; routeIds: string[] }
  | { is: 'own' }
  | { is: 'leftOut'; reason: Omission };

export interface OwnRouteFacts {
  /** In an export, where two can have one name. */
  id?: string;
  name: string;
  place?: string | null;
  difficulty?: Grade | null;
  gainM?: number | null;
  altMaxM?: number | null;
  note?: string | null;
}

export type ClimbDetails = Partial<Omit<CheckInForm, 'date' | 'datePrecision'>>;

/** What a row or a recording says, before the member has been asked anything. */
export interface FoundClimb {
  source: Source;
  verdict: Verdict;
  date: KnownDate;
  details?: ClimbDetails;
  /** What it becomes if it is kept as an own route. Without it, the source's text is the name. */
  asOwn?: OwnRouteFacts;
  /** Its id in one of our exports. */
  exportedId?: string;
}
