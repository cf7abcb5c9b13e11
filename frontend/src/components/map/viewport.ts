import type { Bounds, Point } from '@multistop/core/model';
import type { MapPin } from './types';

export interface Viewport extends Bounds {
  width: number;
  height: number;
}

/** About 400 m, so that a single stop shows with its streets. */
const MIN_SPAN = 0.004;

/** The bounds of `points`, with room at the edges for pins and for what floats over the map. */
export function boundsAround(points: Point[]): Bounds | undefined {
  if (points.length === 0) return undefined;
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const { lat, lon } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  const height = Math.max(north - south, MIN_SPAN);
  const width = Math.max(east - west, MIN_SPAN);
  const [lat, lon] = [(south + north) / 2, (west + east) / 2];
  return {
    south: lat - height * 0.62,
    north: lat + height * 0.85,
    west: lon - width * 0.62,
    east: lon + width * 0.62,
  };
}

/** Few enough to draw before the map has said what it shows. */
const FEW_PINS = 25;
const NUMBERED_CELL = 27;
const DOT_CELL = 14;

/**
 * Numbers the pins that have room, earliest first, and draws the rest in view as dots. However
 * long the route, the map holds no more markers than fit on it.
 */
export function thinPins(pins: MapPin[], view: Viewport | null) {
  if (!view) return { numbered: pins.length <= FEW_PINS ? pins : [], dots: [] };
  const numbered: MapPin[] = [];
  const dots: MapPin[] = [];

  const placed: { x: number; y: number }[] = [];
  const dotted = new Set<number>();
  for (const pin of pins) {
    const x = ((pin.lon - view.west) / (view.east - view.west)) * view.width;
    const y = ((view.north - pin.lat) / (view.north - view.south)) * view.height;
    const inView = x >= 0 && x <= view.width && y >= 0 && y <= view.height + NUMBERED_CELL;
    const cell = Math.floor(y / DOT_CELL) * view.width + Math.floor(x / DOT_CELL);
    if (!pin.prominent && (!inView || dotted.has(cell))) continue;

    const crowds = (other: { x: number; y: number }) =>
      Math.abs(other.x - x) < NUMBERED_CELL && Math.abs(other.y - y) < NUMBERED_CELL;
    if (pin.prominent || (pin.label && !placed.some(crowds))) {
      // The first stop is often beside the start, and must keep its number.
      if (!pin.endpoint) placed.push({ x, y });
      numbered.push(pin);
    } else {
      dotted.add(cell);
      dots.push(pin);
    }
  }
  return { numbered, dots };
}
