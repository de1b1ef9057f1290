import 'maplibre-gl/dist/maplibre-gl.css';

import { CHOSEN_LIFT, GLIDE_MS, paddingFor, ZOOM_LIMITS } from '@cengia/mobile/src/lib/map/framing';
import { MARKERS_ID } from '@cengia/mobile/src/lib/map/overlays';
import { answerTap, type TappedMap } from '@cengia/mobile/src/lib/map/tap';
import type { Bounds } from '@cengia/mobile/src/lib/services/map';
import { fonts, palettes } from '@cengia/mobile/src/theme/tokens';
import { type GeoJSONSource, Map as MapLibre, type MapMouseEvent } from 'maplibre-gl';

import { BASEMAP_CREDITS } from './mapBasemap';
import { discsIn, nameDiscs } from './mapDiscs';
import { type Scene, styleFor } from './mapStyle';

/** Half the side of the square that Mapbox takes for a finger. */
const FINGER = 22;

const DRAWN = ['theme', 'markers', 'lines', 'place', 'chosen', 'position'] as const;

/** One MapLibre map, kept in step with the props of a map view. */
export class MapDrawing {
  private readonly map: MapLibre;
  private readonly credits = document.createElement('small');
  private styled = false;
  private failed = false;

  constructor(
    container: HTMLElement,
    private scene: Scene,
  ) {
    this.map = new MapLibre({
      container,
      style: styleFor(scene),
      bounds: scene.bounds,
      fitBoundsOptions: { padding: paddingFor(scene.covered) },
      minZoom: ZOOM_LIMITS.min,
      maxZoom: ZOOM_LIMITS.max,
      maxPitch: 0,
      dragRotate: false,
      interactive: !scene.still,
      attributionControl: false,
      fadeDuration: 0,
    });

    this.map.touchZoomRotate.disableRotation();
    this.map.on('click', (event) => this.tap(event));
    for (const event of ['load', 'moveend']) {
      this.map.on(event, () =>
        this.scene.onRest?.(this.map.getBounds().toArray().flat() as Bounds),
      );
    }
    this.watchLoading();
    nameDiscs(this.map);

    this.credits.textContent = BASEMAP_CREDITS;
    container.append(this.credits);
  }

  update(scene: Scene): void {
    const before = this.scene;
    this.scene = scene;

    if (this.styled && DRAWN.some((prop) => scene[prop] !== before[prop])) {
      this.map.setStyle(styleFor(scene));
    }

    if (scene.bounds !== before.bounds) this.fit(scene.bounds);

    this.placeCredits();
  }

  remove(): void {
    this.map.remove();
  }

  private fit(bounds: Bounds): void {
    const padding = paddingFor(this.scene.covered);
    const duration = this.scene.still ? 0 : GLIDE_MS;

    // A tab that was in the background has had no size until now.
    this.map.resize().fitBounds(bounds, { padding, linear: true, duration });
  }

  private watchLoading(): void {
    void this.map.once('style.load', () => {
      this.styled = true;
      this.map.setStyle(styleFor(this.scene));
    });

    this.map.on('error', () => {
      this.failed = true;
      this.scene.onUnavailable?.('offline');
    });

    this.map.on('load', () => {
      if (!this.failed) this.scene.onReady?.();
    });
  }

  private placeCredits(): void {
    const { faint, paper } = palettes[this.scene.theme];

    Object.assign(this.credits.style, {
      position: 'absolute',
      inset: `auto 8px ${(this.scene.covered?.bottom ?? 0) + 3}px`,
      font: `9px/11px ${fonts.words}`,
      color: faint,
      textShadow: `0 0 3px ${paper}, 0 0 3px ${paper}`,
      pointerEvents: 'none',
    });
  }

  private tap({ point: { x, y }, lngLat }: MapMouseEvent): void {
    const { map } = this;
    const source = map.getSource<GeoJSONSource>(MARKERS_ID);
    if (!source) return;

    const tapped: TappedMap = {
      markersIn: ({ properties }, count) =>
        source.getClusterLeaves(properties?.cluster_id, count, 0),
      centreOn: (center) => map.easeTo({ center, offset: [0, -CHOSEN_LIFT], duration: GLIDE_MS }),
      fit: (bounds) => this.fit(bounds),
      choose: (routeIds) => this.scene.onChoose?.(routeIds),
    };

    const touched = discsIn(map, [
      [x - FINGER, y - FINGER],
      [x + FINGER, y + FINGER],
    ]);

    void answerTap(tapped, touched, lngLat);
  }
}
