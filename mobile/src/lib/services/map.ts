import type { FeatureCollection, MultiLineString, Point } from 'geojson';

/** `[west, south, east, north]`. */
export type Bounds = [number, number, number, number];

export interface MapViewProps {
  /** The routes to mark. */
  markers?: FeatureCollection<Point>;
  /** A route's line. */
  track?: MultiLineString;
  /** The view moves to fit these whenever it is given a new array. */
  bounds: Bounds;
  /** A still map is a picture on a page that scrolls: it takes no gestures. */
  still?: boolean;
  /** Called when the map cannot be drawn. */
  onUnavailable?: () => void;
}
