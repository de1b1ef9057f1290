import type { CheckInForm } from './schema';

/** What a member can tell of a climb, besides its date. */
export type Details = Omit<CheckInForm, 'date' | 'datePrecision' | 'keptPrivate'>;

export const NO_DETAILS: Details = {
  note: null,
  rating: null,
  times: null,
  partners: [],
  conditions: [],
};

export const DETAILS = Object.keys(NO_DETAILS) as (keyof Details)[];

export function tells(climb: Partial<Details>, detail: keyof Details): boolean {
  const value = climb[detail];

  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}
