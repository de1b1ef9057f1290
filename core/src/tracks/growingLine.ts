import type { Segment, TrackPoint } from './track';

/** Gives the same pieces with fewer points. */
export type Thinning = (segments: Segment[]) => Segment[];

const POINTS_BETWEEN_THINNINGS = 5000;

/** A receiver that has not found itself yet writes 0, 0. */
function hasFix({ lat, lng }: TrackPoint): boolean {
  return lat !== 0 || lng !== 0;
}

function leadsSomewhere(segment: Segment): boolean {
  const [start] = segment;

  return segment.some(({ lat, lng }) => lat !== start?.lat || lng !== start.lng);
}

/** Planners that know no heights write zero for all of them. */
function withoutBlankHeights(segment: Segment): Segment {
  if (segment.some((point) => point.heightM)) return segment;

  return segment.map((point) => ({ ...point, heightM: null }));
}

/** A line that is being read, point by point. */
export class GrowingLine {
  /** The pieces that have ended. */
  segments: Segment[] = [];

  private open: Segment = [];
  private pointsRead = 0;

  constructor(private readonly thin?: Thinning) {}

  add(point: TrackPoint): void {
    if (hasFix(point)) this.open.push(point);

    if (this.thin && ++this.pointsRead % POINTS_BETWEEN_THINNINGS === 0) {
      this.segments = this.thin([...this.segments, this.open]);
      this.open = this.segments.pop() ?? [];
    }
  }

  endSegment(): void {
    if (leadsSomewhere(this.open)) this.segments.push(withoutBlankHeights(this.open));

    this.open = [];
  }
}
