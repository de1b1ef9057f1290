import type { Point, Size } from './view';

export const LETTERS = { size: 11, lineHeight: 13 };

const WIDEST_LINE = 118;
const GAP = 3;
const EDGE = 4;
const APART = 10;

/** A rectangle by its top left corner. */
export interface Box extends Point, Size {}

export interface Disc extends Point {
  radius: number;
}

export interface Label extends Box {
  lines: string[];
  align: 'start' | 'middle' | 'end';
}

/** Where a label goes from its mark, best first: beside it, under, over, then at the corners. */
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
] as const;

const ALIGNS = { '-1': 'end', '0': 'middle', '1': 'start' } as const;

/** Nothing measures text before it is drawn, so this errs wide. The shares are of the font's size. */
function widthOf(text: string): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;

  const shares =
    0.6 * text.length +
    0.18 * count(/\p{Lu}/gu) +
    0.3 * count(/[mw]/gi) -
    0.2 * count(/[ .,fijlt]/g);

  return shares * LETTERS.size;
}

function wrapped(text: string): string[] {
  const lines: string[] = [];

  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;

    if (lines.length > 0 && widthOf(longer) <= WIDEST_LINE) lines[lines.length - 1] = longer;
    else lines.push(word);
  }

  return lines;
}

export function boxAround({ x, y, radius }: Disc): Box {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** The room on one map. It hands out each part once, and only inside the frame. */
export class Room {
  private readonly taken: Box[] = [];

  /** Where they can, labels keep off the points along `lines`, and away from others' `marks`. */
  constructor(
    private readonly frame: Size,
    private readonly lines: Point[],
    private readonly marks: Disc[],
  ) {}

  take(box: Box): void {
    this.taken.push(box);
  }

  isFree(box: Box): boolean {
    const { x, y, width, height } = box;
    const [right, bottom] = [this.frame.width - x - width, this.frame.height - y - height];

    return (
      Math.min(x, y, right, bottom) >= EDGE && !this.taken.some((other) => overlaps(box, other))
    );
  }

  /** Takes the best free place for a mark's name. Only one that is `needed` takes a poor one. */
  label(text: string, mark: Disc, needed: boolean): Label | null {
    const lines = wrapped(text);
    const width = Math.max(...lines.map(widthOf));
    const height = lines.length * LETTERS.lineHeight;
    const reach = mark.radius + GAP;

    const free = SIDES.map(([across, down]): Label => {
      const x = mark.x + across * (reach + width / 2) - width / 2;
      const y = mark.y + down * ((across ? GAP : reach) + height / 2) - height / 2;

      // Under or over its mark, a label can slide along to stay in the frame.
      const slid = Math.min(Math.max(x, EDGE + 1), this.frame.width - width - EDGE - 1);

      return { lines, width, height, x: across ? x : slid, y, align: ALIGNS[across] };
    }).filter((box) => this.isFree(box));

    const best =
      free.find((box) => !this.crossesLine(box) && !this.misleads(box, mark)) ??
      (needed ? free[0] : undefined);
    if (best) this.take(best);

    return best ?? null;
  }

  /** Whether it could be read as the name of another mark. */
  private misleads(box: Box, own: Disc): boolean {
    return this.marks.some(
      (other) =>
        other !== own && overlaps(box, boxAround({ ...other, radius: other.radius + APART })),
    );
  }

  private crossesLine(box: Box): boolean {
    return this.lines.some((point) => overlaps(box, boxAround({ ...point, radius: GAP })));
  }
}
