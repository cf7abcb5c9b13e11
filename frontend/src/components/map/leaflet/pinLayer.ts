import { circleMarker, divIcon, marker, type Layer, type Map as LeafletMap } from 'leaflet';
import { BROWSER_FONT, depth, palette, tones } from '@/constants/theme';
import type { MapPin } from '../types';
import { thinPins } from '../viewport';

const TAIL = 6;

function numberedPin(pin: MapPin): Layer {
  const size = pin.prominent ? 36 : 28;
  const width = Math.max(size, 8 + 7 * pin.label.length);
  const color = tones[pin.tone].dark;
  const disc = document.createElement('div');
  disc.textContent = pin.label;
  disc.style.cssText = `box-sizing:border-box;height:${size}px;border:2px solid ${palette.card};
    border-radius:${size}px;display:grid;place-content:center;font:800 12px ${BROWSER_FONT};
    color:${palette.onDark};background:${color};box-shadow:${depth.pin}`;
  const tail = document.createElement('div');
  tail.style.cssText = `width:0;margin:-1px auto 0;border:5px solid transparent;border-bottom:0;
    border-top:${TAIL}px solid ${color}`;
  const html = document.createElement('div');
  html.append(disc, tail);
  return marker([pin.lat, pin.lon], {
    icon: divIcon({
      html,
      className: 'map-pin',
      iconSize: [width, size + TAIL],
      iconAnchor: [width / 2, size + TAIL],
    }),
    zIndexOffset: pin.prominent ? 1000 : 0,
    // The list is the way to each stop for keyboards and screen readers.
    keyboard: false,
  });
}

export const dotAt = ({ lat, lon, tone }: Pick<MapPin, 'lat' | 'lon' | 'tone'>) =>
  circleMarker([lat, lon], {
    radius: 5,
    weight: 1.5,
    color: palette.card,
    fillColor: tones[tone].dark,
    fillOpacity: 1,
  });

/** Returns a function that brings the map's markers in line with `pins`, touching only changes. */
export function pinPainter(map: LeafletMap, onPress: (id: string) => void) {
  let shown = new Map<string, Layer>();
  return (pins: MapPin[]) => {
    const bounds = map.getBounds();
    const { numbered, dots } = thinPins(pins, {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
      width: map.getSize().x,
      height: map.getSize().y,
    });
    const next = new Map<string, Layer>();
    const keep = (pin: MapPin, look: string, make: (pin: MapPin) => Layer) => {
      const key = `${pin.id}:${pin.lat}:${pin.lon}:${pin.tone}:${look}`;
      const layer =
        shown.get(key) ??
        make(pin)
          .on('click', () => pin.endpoint || onPress(pin.id))
          .addTo(map);
      next.set(key, layer);
    };
    for (const pin of dots) keep(pin, 'dot', dotAt);
    for (const pin of numbered) keep(pin, `${pin.label}:${pin.prominent}`, numberedPin);
    for (const [key, layer] of shown) if (!next.has(key)) layer.remove();
    shown = next;
  };
}
