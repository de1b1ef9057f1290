import { stat } from 'node:fs/promises';

import { metresBetween, type Spot } from '@cengia/core/distance';
import { cross, max } from 'd3-array';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4, { type Converter } from 'proj4';

/** One GeoTIFF of heights in metres. */
export interface Sheet {
  path: string;
  /** The longer side of a cell. */
  cellM: number;
  width: number;
  height: number;
  /** Places on its edge. */
  outline: Spot[];
  /** The column and row of a place. A cell's centre has whole ones. */
  cellOf: (spot: Spot) => [number, number];
}

type Projection = Pick<Converter, 'forward' | 'inverse'>;

/** WGS 84, and ETRS89, which is within a metre of it. */
const PLAIN_DEGREES = [4326, 4258];

/** An older datum whose shift is not known would put the terrain 100 m beside the map. */
const KNOWN_DATUM = /ellps=(WGS84|GRS80)|towgs84/;

const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;

// Not every file says which absurd height stands for none.
const LOWEST_GROUND_M = -500;
const HIGHEST_GROUND_M = 9000;

/** A country's terrain is thousands of files, so none is held open. */
async function withImage<Result>(
  path: string,
  read: (image: GeoTIFFImage) => Promise<Result>,
): Promise<Result> {
  try {
    const file = await fromFile(path).catch((cause: unknown) => {
      throw new Error('This is not a GeoTIFF', { cause });
    });

    return await file
      .getImage()
      .then(read)
      .finally(() => file.close());
  } catch (cause) {
    throw new Error(`${path}: ${cause instanceof Error ? cause.message : String(cause)}`, {
      cause,
    });
  }
}

/** Null for a sheet that is in degrees already. */
function projectionOf(image: GeoTIFFImage): Projection | null {
  const keys = image.getGeoKeys();
  if (!keys) throw new Error('This TIFF is cut short, or does not say where on Earth it lies');

  const isGeographic = keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL;
  if (isGeographic && PLAIN_DEGREES.includes(keys.GeographicTypeGeoKey)) return null;

  const code = keys.ProjectedCSTypeGeoKey ?? keys.GeographicTypeGeoKey ?? 'none';

  try {
    // Many files name their grid's datum too, which the library would take for the whole system.
    const {
      proj4: definition,
      errors,
      conversionParameters,
    } = toProj4(isGeographic ? keys : { ProjectedCSTypeGeoKey: code });

    const isPlain = Object.keys(errors).length === 0 && conversionParameters.x === 1;
    if (!isPlain || !KNOWN_DATUM.test(definition)) throw new Error(definition);

    return proj4('WGS84', definition);
  } catch (cause) {
    throw new Error(
      `Its projection (EPSG code ${code}) cannot be read. "gdalwarp -t_srs EPSG:4326" will convert it`,
      { cause },
    );
  }
}

/** What a cut file lacks would be read as ground at sea level. */
async function checkWhole(image: GeoTIFFImage, path: string): Promise<void> {
  const part = image.isTiled ? 'Tile' : 'Strip';
  const offsets = (await image.fileDirectory.loadValue(`${part}Offsets`)) ?? [];
  const sizes = (await image.fileDirectory.loadValue(`${part}ByteCounts`)) ?? [];
  const end = max(Array.from(offsets, (offset, index) => Number(offset) + Number(sizes[index])));

  if (!end || end > (await stat(path)).size) throw new Error('The file is cut short');
}

export function openSheet(path: string): Promise<Sheet> {
  return withImage(path, async (image) => {
    const projection = projectionOf(image);
    if (image.getSamplesPerPixel() > 2) throw new Error('This is a picture, and holds no heights');
    await checkWhole(image, path);

    const [, skew = 0] = image.fileDirectory.getValue('ModelTransformation') ?? [];
    if (skew !== 0) throw new Error('Its grid is rotated. "gdalwarp" will turn it to the north');

    const [width, height] = [image.getWidth(), image.getHeight()];
    const [west = 0, south = 0, east = 0, north = 0] = image.getBoundingBox();
    const [cellX, cellY] = [(east - west) / width, (north - south) / height];
    const inset = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;

    function spotOf(column: number, row: number): Spot {
      const point = { x: west + (column + inset) * cellX, y: north - (row + inset) * cellY };
      const { x, y } = projection?.inverse(point) ?? point;

      return { lat: y, lng: x };
    }

    function cellOf({ lat, lng }: Spot): [number, number] {
      const { x, y } = projection?.forward({ x: lng, y: lat }) ?? { x: lng, y: lat };

      return [(x - west) / cellX - inset, (north - y) / cellY - inset];
    }

    const sides = [spotOf(1, 0), spotOf(0, 1)].map((next) => metresBetween(spotOf(0, 0), next));
    const outline = cross([-1, width / 2, width], [-1, height / 2, height], spotOf);

    return { path, cellM: Math.max(...sides), width, height, outline, cellOf };
  });
}

/** The heights of a square of cells, row by row, with NaN where the sheet has none. */
export function readSquare(
  { path, width, height }: Sheet,
  left: number,
  top: number,
  side: number,
): Promise<Float32Array> {
  return withImage(path, async (image) => {
    const [columns, rows] = [Math.min(side, width - left), Math.min(side, height - top)];
    const window = [left, top, left + columns, top + rows];
    const cells = await image.readRasters({ window, samples: [0], interleave: true });

    const none = image.getGDALNoData();
    const square = new Float32Array(side * side).fill(NaN);

    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        const metres = cells[row * columns + column] ?? NaN;
        const isGround = metres !== none && metres >= LOWEST_GROUND_M && metres <= HIGHEST_GROUND_M;

        if (isGround) square[row * side + column] = metres;
      }
    }

    return square;
  });
}
