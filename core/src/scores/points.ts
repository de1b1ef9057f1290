/** What each contribution adds to reputation and rankings, for as long as it is visible. */
export const POINTS = { checkIn: 10, review: 5, photo: 3, tip: 2 } as const;

export type Contribution = keyof typeof POINTS;
