import type { Spot } from '@cengia/core/distance';
import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { type ReactElement, type ReactNode, useRef } from 'react';

import type { Layer } from '@/src/lib/map/layer';
import type { Overlay } from '@/src/lib/map/overlays';

/** Not a component: a source hands its id only to layers that are its own children. */
function drawLayer({ id, filter, type, style }: Layer): ReactElement {
  switch (type) {
    case 'circle':
      return <CircleLayer key={id} id={id} filter={filter} style={style} />;
    case 'line':
      return <LineLayer key={id} id={id} filter={filter} style={style} />;
    case 'symbol':
      return <SymbolLayer key={id} id={id} filter={filter} style={style} />;
  }
}

interface Props {
  overlay: Overlay;
  onTap?: (source: ShapeSource, touched: Feature[], finger: Spot) => void;
}

export function MapboxOverlay({
  overlay: { id, data, clusters, layers },
  onTap,
}: Props): ReactNode {
  const source = useRef<ShapeSource>(null);

  const onPress: ShapeSource['props']['onPress'] = ({ features, coordinates }) => {
    const finger = { lat: coordinates.latitude, lng: coordinates.longitude };

    if (source.current) onTap?.(source.current, features, finger);
  };

  return (
    <ShapeSource
      ref={source}
      id={id}
      shape={data}
      cluster={clusters !== undefined}
      clusterRadius={clusters?.radius}
      clusterMaxZoomLevel={clusters?.maxZoom}
      clusterProperties={clusters?.properties}
      onPress={onTap && onPress}
    >
      {layers.map(drawLayer)}
    </ShapeSource>
  );
}
