import 'leaflet/dist/leaflet.css';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { mapColors, tones } from '@/constants/theme';
import { useAppSelector } from '@/src/store/hooks';
import { dotAt, pinPainter } from './leaflet/pinLayer';
import { StreetLayer } from './leaflet/streetLayer';
import type { MapProps } from './types';
import { useFraming } from './useFraming';

const CREDIT = '© OpenStreetMap contributors';

interface Drawn {
  map: Leaflet.Map;
  streets: StreetLayer;
  paintPins: ReturnType<typeof pinPainter>;
}

/** Fills its parent. */
export function RouteMap(props: MapProps) {
  const { pins, polygon, showCorners } = props;
  const element = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<Drawn | null>(null);

  const pinPressed = useEffectEvent((id: string) => props.onPinPress?.(id));
  const pressed = useEffectEvent((name: 'onPress' | 'onLongPress', at: Leaflet.LatLng) =>
    props[name]?.({ lat: at.lat, lon: at.wrap().lng }),
  );
  const moved = useEffectEvent(() => drawn?.paintPins(pins));

  useEffect(() => {
    const container = element.current;
    if (!container) return;
    let map: Leaflet.Map | undefined;
    const build = () => {
      map = Leaflet.map(container, {
        center: [0, 0],
        zoom: 2,
        maxZoom: 19,
        zoomSnap: 0.25,
        zoomControl: false,
        preferCanvas: true,
        trackResize: false,
        fadeAnimation: false,
        // Its timer outlives a removed map, and then throws.
        zoomAnimation: false,
      })
        .on('click', ({ latlng }) => pressed('onPress', latlng))
        .on('contextmenu', ({ latlng }) => pressed('onLongPress', latlng))
        .on('moveend', () => moved());
      map.attributionControl.setPrefix(false).setPosition('bottomleft');
      const streets = new StreetLayer({ minZoom: 8, noWrap: true, attribution: CREDIT }).addTo(map);
      setDrawn({ map, streets, paintPins: pinPainter(map, (id) => pinPressed(id)) });
    };
    // Built after the first paint, so that the list never waits for the map.
    let building: ReturnType<typeof setTimeout> | undefined;
    const resizes = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      if (map) map.invalidateSize();
      else building ??= setTimeout(build);
    });
    resizes.observe(container);
    return () => {
      clearTimeout(building);
      resizes.disconnect();
      map?.remove();
    };
  }, []);

  useFraming(props, drawn !== null, ({ south, west, north, east }) =>
    drawn?.map.fitBounds(Leaflet.latLngBounds([south, west], [north, east]), { animate: false }),
  );

  useEffect(() => drawn?.paintPins(pins), [drawn, pins]);

  useEffect(() => {
    if (!drawn || !polygon) return;
    const corners = polygon.map(([lon, lat]) => ({ lat, lon, tone: 'current' as const }));
    const area = Leaflet.polygon(
      corners.map(({ lat, lon }) => [lat, lon]),
      { color: tones.brand.dark, weight: 2, fillOpacity: 0.15, interactive: false },
    );
    const shape = Leaflet.layerGroup([area, ...(showCorners ? corners.map(dotAt) : [])]);
    shape.addTo(drawn.map);
    return () => void shape.remove();
  }, [drawn, polygon, showCorners]);

  const online = useAppSelector((state) => state.device.online);
  const wasOffline = useRef(false);
  useEffect(() => {
    if (online && wasOffline.current) drawn?.streets.redraw();
    wasOffline.current = !online;
  }, [drawn, online]);

  return <div ref={element} role="group" aria-label="Map" style={FILL} />;
}

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land } as const;
