import type { Spot } from '@cengia/core/distance';

const PAGE_LENGTH = 1 << 16;

/** OpenStreetMap keeps seven decimals. */
const UNITS_PER_DEGREE = 1e7;

/** Positions by OpenStreetMap id. There are millions, so each takes 16 bytes and no object. */
export class Positions {
  private readonly pages: { ids: Float64Array; lats: Int32Array; lngs: Int32Array }[] = [];

  count = 0;

  /** Ids must rise. */
  add(id: number, lat: number, lng: number): void {
    const slot = this.count % PAGE_LENGTH;

    const page = (this.pages[Math.floor(this.count++ / PAGE_LENGTH)] ??= {
      ids: new Float64Array(PAGE_LENGTH),
      lats: new Int32Array(PAGE_LENGTH),
      lngs: new Int32Array(PAGE_LENGTH),
    });

    page.ids[slot] = id;
    page.lats[slot] = Math.round(lat * UNITS_PER_DEGREE);
    page.lngs[slot] = Math.round(lng * UNITS_PER_DEGREE);
  }

  /** The number by which `at` knows this id, or -1. */
  numberOf(id: number): number {
    let [low, high] = [0, this.count];

    while (low < high) {
      const middle = (low + high) >>> 1;
      const found = this.pages[Math.floor(middle / PAGE_LENGTH)]?.ids[middle % PAGE_LENGTH] ?? NaN;
      if (found === id) return middle;

      if (found < id) low = middle + 1;
      else high = middle;
    }

    return -1;
  }

  at(number: number): Spot {
    const page = this.pages[Math.floor(number / PAGE_LENGTH)];
    const slot = number % PAGE_LENGTH;

    return {
      lat: (page?.lats[slot] ?? NaN) / UNITS_PER_DEGREE,
      lng: (page?.lngs[slot] ?? NaN) / UNITS_PER_DEGREE,
    };
  }

  lineOf(numbers: number[]): Spot[] {
    return numbers.map((number) => this.at(number));
  }
}
