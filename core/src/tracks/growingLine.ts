import {
  falseHeightsOf,
  repeatsStart,
  splitIfDoubled,
  withoutCopies,
  withoutOverlaps,
  withoutStrayFixes,
} from './glitches';
import type { Fix, LeftOut, Segment } from './track';

/** Gives the same pieces with fewer points. */
export type Thinning = (segments: Fix[][]) => Fix[][];

const POINTS_BETWEEN_THINNINGS = 5000;

function leadsSomewhere(segment: Segment): boolean {
  const [start] = segment;

  return segment.some(({ lat, lng }) => lat !== start?.lat || lng !== start.lng);
}

/** A line that is being read, point by point. */
export class GrowingLine {
  private ended: Fix[][] = [];
  private open: Fix[] = [];
  private pointsRead = 0;
  private withoutPosition = 0;

  constructor(private readonly thin?: Thinning) {}

  /** Null is a point that has no position. */
  add(fix: Fix | null): void {
    if (fix && repeatsStart(this.open, fix)) this.endSegment();

    if (fix) this.open.push(fix);
    else this.withoutPosition++;

    if (this.thin && ++this.pointsRead % POINTS_BETWEEN_THINNINGS === 0) {
      this.ended = this.thin([...this.ended, this.open]);
      this.open = this.ended.pop() ?? [];
    }
  }

  endSegment(): void {
    if (leadsSomewhere(this.open)) this.ended.push(...splitIfDoubled(this.open));

    this.open = [];
  }

  /** The pieces that have ended, without the receiver's glitches and without their times. */
  finish(): { segments: Segment[]; leftOut: LeftOut } {
    const { pieces, leftOut } = this.cleaned();

    return { segments: pieces.map((piece) => piece.map(({ timeMs, ...point }) => point)), leftOut };
  }

  /** The same points in one run, with their times. */
  fixes(): Fix[] {
    return this.cleaned().pieces.flat();
  }

  private cleaned(): { pieces: Fix[][]; leftOut: LeftOut } {
    const distinct = withoutCopies(this.ended);
    const pieces = withoutStrayFixes(withoutOverlaps(distinct)).filter(leadsSomewhere);
    const falseHeights = new Set(pieces.flatMap((piece) => [...falseHeightsOf(piece)]));
    const mended = (fix: Fix): Fix => (falseHeights.has(fix) ? { ...fix, heightM: null } : fix);

    return {
      pieces: pieces.map((piece) => piece.map(mended)),
      leftOut: {
        points: this.withoutPosition + distinct.flat().length - pieces.flat().length,
        heights: falseHeights.size,
        copies: this.ended.length - distinct.length,
      },
    };
  }
}
