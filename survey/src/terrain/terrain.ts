import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Spot } from '@cengia/core/distance';
import { sort } from 'd3-array';
import { LruMap } from 'toad-cache';

import { type Box, boxOf } from '../geometry';
import { openSheet, readSquare, type Sheet } from './sheet';

/** Larger cells round a wall off, and its height comes out too small. */
const FINE_CELL_M = 15;

const SQUARE_SIDE = 256;

/** 100 MB of heights. */
const SQUARES_KEPT = 400;

/** The two are never subtracted from each other: on a cliff they differ by 100 m. */
type Grain = 'fine' | 'coarse';

/** A place with its height in each grain, or NaN where the terrain has none. */
export type Ground = Spot & Record<Grain, number>;

interface Layer {
  sheet: Sheet;
  box: Box;
  grain: Grain;
  number: number;
}

/** Heights from a folder of GeoTIFFs, of which it holds only the parts last used. */
export class Terrain {
  private readonly squares = new LruMap<Float32Array>(SQUARES_KEPT);
  private readonly layers: Layer[];

  constructor(sheets: Sheet[]) {
    this.layers = sort(sheets, (sheet) => sheet.cellM).map((sheet, number) => ({
      sheet,
      number,
      box: boxOf(sheet.outline),
      grain: sheet.cellM <= FINE_CELL_M ? 'fine' : 'coarse',
    }));
  }

  /** Each grain's height comes from the finest sheet that has one. */
  async groundAt(spots: Spot[]): Promise<Ground[]> {
    const grounds = await this.roughGroundAt(spots);
    await this.fill(grounds, 'fine');

    return grounds;
  }

  /** Reads fine terrain only where there is no coarse, which is far quicker for a wide area. */
  async roughGroundAt(spots: Spot[]): Promise<Ground[]> {
    const grounds = spots.map(({ lat, lng }) => ({ lat, lng, fine: NaN, coarse: NaN }));

    await this.fill(grounds, 'coarse');
    await this.fill(
      grounds.filter(({ coarse }) => Number.isNaN(coarse)),
      'fine',
    );

    return grounds;
  }

  private async fill(grounds: Ground[], grain: Grain): Promise<void> {
    const [west, south, east, north] = boxOf(grounds);

    for (const layer of this.layers) {
      const [left, bottom, right, top] = layer.box;
      const overlaps = left <= east && right >= west && bottom <= north && top >= south;

      if (overlaps && layer.grain === grain) await this.fillFrom(layer, grounds);
    }
  }

  /** Weighs the four cells round each place that still lacks a height. */
  private async fillFrom({ sheet, grain, number }: Layer, grounds: Ground[]): Promise<void> {
    let [heldKey, square] = [-1, new Float32Array() as Float32Array];

    for (const ground of grounds) {
      if (!Number.isNaN(ground[grain])) continue;

      const [x, y] = sheet.cellOf(ground);
      let [total, weights] = [0, 0];

      for (let corner = 0; corner < 4; corner++) {
        const column = Math.floor(x) + (corner % 2);
        const row = Math.floor(y) + Math.floor(corner / 2);
        if (!(column >= 0 && row >= 0 && column < sheet.width && row < sheet.height)) continue;

        const left = column - (column % SQUARE_SIDE);
        const top = row - (row % SQUARE_SIDE);
        const key = (top * sheet.width + left) * this.layers.length + number;

        if (key !== heldKey) {
          square = this.squares.get(key) ?? (await readSquare(sheet, left, top, SQUARE_SIDE));
          this.squares.set(key, square);
          heldKey = key;
        }

        const metres = square[(row - top) * SQUARE_SIDE + column - left] ?? NaN;
        if (Number.isNaN(metres)) continue;

        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        total += weight * metres;
        weights += weight;
      }

      // The place's own cell weighs a quarter at least.
      if (weights >= 0.25) ground[grain] = total / weights;
    }
  }
}

/** Opens every GeoTIFF in a folder and below it. */
export async function openTerrain(folder: string): Promise<Terrain> {
  const files = await readdir(folder, { recursive: true }).catch((cause: unknown) => {
    throw new Error(`${folder}: There is no such folder`, { cause });
  });

  const sheets: Sheet[] = [];

  for (const file of files.sort()) {
    if (/(^|[\\/])[^.\\/][^\\/]*\.tiff?$/i.test(file))
      sheets.push(await openSheet(join(folder, file)));
  }

  if (sheets.length === 0) throw new Error(`${folder}: The folder holds no GeoTIFF (.tif)`);

  return new Terrain(sheets);
}
