import type { Point } from '../../model';
import { parseCoordinates } from '../../route';
import type { Cell } from '../files/sheet';
import { BadCell, decimal, quantityText } from './text';

const AXES = {
  lat: { limit: 90, pattern: /^([+-]?\d+(?:[.,]\d+)?) ?°? ?(?:n|(s))?$/, name: 'latitude' },
  lon: { limit: 180, pattern: /^([+-]?\d+(?:[.,]\d+)?) ?°? ?(?:e|(w))?$/, name: 'longitude' },
};

export function readDegrees(cell: Cell, axis: keyof Point): number | undefined {
  const text = quantityText(cell);
  if (text === '') return undefined;
  const { limit, pattern, name } = AXES[axis];
  const [, amount = 'NaN', negative] = pattern.exec(text) ?? [];
  const degrees = decimal(amount);
  if (!(Math.abs(degrees) <= limit)) throw new BadCell(`isn't a ${name} in decimal degrees`);
  return negative ? -Math.abs(degrees) : degrees;
}

export function readPoint(cell: Cell): Point | undefined {
  const text = quantityText(cell);
  const point = parseCoordinates(text);
  if (!point && text !== '') throw new BadCell(`isn't "latitude, longitude"`);
  return point ?? undefined;
}
