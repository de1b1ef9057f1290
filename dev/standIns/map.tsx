import { NoMap } from '@cengia/mobile/src/lib/map/NoMap';
import type { MapViewProps } from '@cengia/mobile/src/lib/services/map';
import { useThemeName } from '@cengia/mobile/src/theme/usePalette';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapDrawing } from './mapDrawing';

const FILL = { position: 'absolute', inset: 0, zIndex: 0 } as const;

/** It is fetched only when a screen shows a map. */
function MapLibreView(props: MapViewProps): ReactNode {
  const theme = useThemeName();
  const container = useRef<HTMLDivElement>(null);
  const [drawing, setDrawing] = useState<MapDrawing>();

  const notFetched = useEffectEvent(() => props.onUnavailable?.('offline'));

  const begin = useEffectEvent((Drawing: typeof MapDrawing) => {
    try {
      if (container.current) setDrawing(new Drawing(container.current, { ...props, theme }));
    } catch {
      // This browser has no WebGL.
      props.onUnavailable?.('unsupported');
    }
  });

  useEffect(() => {
    import('./mapDrawing').then(
      (fetched) => begin(fetched.MapDrawing),
      () => notFetched(),
    );
  }, []);

  useEffect(() => drawing?.update({ ...props, theme }));
  useEffect(() => () => drawing?.remove(), [drawing]);

  return <div ref={container} style={FILL} />;
}

/** MapLibre in the place of Mapbox. Its relief is only illustrative, so it gives no close view. */
export function MapView(props: MapViewProps): ReactNode {
  return props.close ? <NoMap {...props} /> : <MapLibreView {...props} />;
}
