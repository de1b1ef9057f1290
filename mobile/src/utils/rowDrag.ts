import { createStore } from 'zustand';

/** A held row that comes this near the top or the bottom of the window scrolls the list. */
const EDGE = 48;
const FASTEST_STEP = 16;

/** A row that is merely touched there does not. It must be pulled this far towards that edge. */
const LEAST_PULL = 8;

interface Span {
  top: number;
  bottom: number;
}

interface Frame {
  headerHeight: number;
  windowHeight: number;
  scrolled: number;
}

interface Grip {
  id: string;
  held: Span;
  rows: Span[];
  pulled: number;
  scrolledAtFirst: number;
}

interface Arrangement {
  heldId: string;
  /** The index at which the held row would land. */
  to: number;
  /** How far each row is from its own place. */
  shifts: number[];
  /** Where the list should scroll next, while the held row is at an edge. */
  scrollTo: number | null;
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** A row makes way once the held one has passed its middle. */
function wayMadeBy(row: Span, held: Span, moved: number): number {
  const middle = (row.top + row.bottom) / 2;
  const room = held.bottom - held.top;

  if (row.top < held.top) return held.top + moved < middle ? room : 0;

  return held.bottom + moved > middle ? -room : 0;
}

/** Grows with how far the row reaches into an edge. */
function scrollStep(held: Span, moved: number, { scrolled, windowHeight }: Frame): number {
  const above = Math.max(scrolled + EDGE - (held.top + moved), 0);
  const below = Math.max(held.bottom + moved - (scrolled + windowHeight - EDGE), 0);

  return clamp(Math.round((below - above) / 4), -FASTEST_STEP, FASTEST_STEP);
}

function arrange({ id, held, rows, pulled, scrolledAtFirst }: Grip, frame: Frame): Arrangement {
  const end = rows.at(-1)?.bottom ?? 0;
  const wanted = pulled + frame.scrolled - scrolledAtFirst;
  const moved = clamp(wanted, frame.headerHeight - held.top, end - held.bottom);

  const shifts = rows.map((row) => (row === held ? moved : wayMadeBy(row, held, moved)));
  const passed = rows.filter((row, index) => row !== held && shifts[index] !== 0);
  const step = scrollStep(held, moved, frame);
  const scrolls = pulled * Math.sign(step) >= LEAST_PULL;

  return {
    heldId: id,
    to: rows.indexOf(held) + Math.sign(moved) * passed.length,
    shifts,
    scrollTo: scrolls ? Math.max(frame.scrolled + step, 0) : null,
  };
}

/** Where the rows of a list stand while one of them is dragged. They can differ in height. */
export class RowDrag {
  readonly arrangement = createStore<Arrangement | null>(() => null);

  private readonly heights = new Map<string, number>();
  private frame: Frame = { headerHeight: 0, windowHeight: 0, scrolled: 0 };
  private grip: Grip | null = null;

  measureRow(id: string, height: number): void {
    this.heights.set(id, height);
  }

  measureFrame(changes: Partial<Frame>): void {
    this.frame = { ...this.frame, ...changes };
    this.hold(this.grip);
  }

  /** One row at a time: a second finger does nothing. */
  pickUp(id: string, order: string[]): void {
    const rows: Span[] = [];

    for (const each of order) {
      const top = rows.at(-1)?.bottom ?? this.frame.headerHeight;
      rows.push({ top, bottom: top + (this.heights.get(each) ?? 0) });
    }

    const held = rows[order.indexOf(id)];
    if (!held || this.grip) return;

    this.hold({ id, held, rows, pulled: 0, scrolledAtFirst: this.frame.scrolled });
  }

  /** `pulled` is how far down the finger has gone since it picked the row up. */
  pull(id: string, pulled: number): void {
    if (this.grip?.id === id) this.hold({ ...this.grip, pulled });
  }

  /** Gives the index at which the row lands, or null if it was not the one held. */
  drop(id: string): number | null {
    const last = this.arrangement.getState();
    if (last?.heldId !== id) return null;

    this.hold(null);

    return last.to;
  }

  private hold(grip: Grip | null): void {
    this.grip = grip;
    this.arrangement.setState(grip && arrange(grip, this.frame), true);
  }
}
