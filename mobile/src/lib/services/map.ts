import type { Spot } from '@cengia/core/distance';
import type { Stretch, WaypointKind } from '@cengia/core/guide';
import type { Grade } from '@cengia/core/routes';
import type { FeatureCollection, Point } from 'geojson';
import type { ComponentType } from 'react';

/** `[west, south, east, north]`. */
export type Bounds = [number, number, number, number];

export type Markers = FeatureCollection<
  Point,
  {
    routeId: string;
    name: string;
    grade: Grade;
    closed: boolean;
    hazard: boolean;
    climbed: boolean;
  }
>;

export interface MapPin extends Spot {
  /** `cut` is where a line is being trimmed. */
  kind: WaypointKind | 'cut';
  label: string;
}

export interface MapLine extends Pick<Stretch, 'points'> {
  /** `unused` is greyed, as for an end that is being cut off. */
  kind: Stretch['kind'] | 'unused';
}

/** The map did not load but still may, or this build or device cannot draw one at all. */
export type MapTrouble = 'offline' | 'unsupported';

export interface MapViewProps {
  /** The routes to mark. */
  markers?: Markers;
  lines?: readonly MapLine[];
  /** Named places, and what to draw on each. */
  pins?: readonly MapPin[];
  PinSign?: ComponentType<MapPin>;
  /** The place that was searched for. It gets a dot and its name. */
  place?: Omit<MapPin, 'kind'>;
  /** The marker here gets a halo. */
  chosen?: Spot;
  /** Where the phone is. */
  position?: Spot | null;
  /** The view moves to fit these whenever it is given a new array. */
  bounds: Bounds;
  /** How many points lie under other controls. Bounds and credits keep clear of them. */
  covered?: { top: number; bottom: number };
  /** A still map is a picture on a page that scrolls: it takes no gestures. */
  still?: boolean;
  /** People may walk by this view, so a map whose ground is not true is `unsupported` for it. */
  close?: boolean;
  /** Gives all that is in view, whenever the map has come to rest. */
  onRest?: (inView: Bounds) => void;
  /** Gives the spot of a tap on bare ground. */
  onTap?: (spot: Spot) => void;
  /** Gives one route for a marker, several that share a spot, or none for bare ground. */
  onChoose?: (routeIds: string[]) => void;
  /** Called when the map has been drawn, which on a slow link can follow `onUnavailable`. */
  onReady?: () => void;
  /** Called when the map cannot be drawn. */
  onUnavailable?: (trouble: MapTrouble) => void;
}
