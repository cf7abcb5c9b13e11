import type { Point } from '../../model';
import { parseCoordinates } from '../../route';
import type { Cell } from '../files/sheet';
import { BadCell, decimal, quantityText } from './text';

const AMOUNT = '(\\d+(?:[.,]\\d+)?(?:e[+-]?\\d+)?)';
const ANGLE = new RegExp(
  `^([+nsew-])? ?${AMOUNT} ?(?:[°o] ?(?:${AMOUNT} ?['′’] ?(?:${AMOUNT} ?["”'′]+ ?)?)?)?([nsew])?$`,
);

/** The first two signs are positive. */
const AXES = {
  lat: { name: 'latitude', limit: 90, signs: '+n-s' },
  lon: { name: 'longitude', limit: 180, signs: '+e-w' },
};

/** Reads 40.7, "40,7", "73.7 W" or 40°42'15"N. */
export function readDegrees(cell: Cell, axis: keyof Point): number | undefined {
  const text = quantityText(cell);
  if (text === '') return undefined;
  const { name, limit, signs } = AXES[axis];
  const [, before, whole = 'NaN', minutes = '0', seconds = '0', after] = ANGLE.exec(text) ?? [];
  const side = signs.indexOf(before ?? after ?? '+');
  const size = decimal(whole) + decimal(minutes) / 60 + decimal(seconds) / 3600;
  const isSound = side >= 0 && !(before && after) && decimal(minutes) < 60 && decimal(seconds) < 60;
  if (!isSound || !(size <= limit)) throw new BadCell(`isn't a ${name}`);
  return side < 2 ? size : -size;
}

export function readPoint(cell: Cell): Point | undefined {
  const text = quantityText(cell);
  if (/^0, ?0$/.test(text)) return undefined;
  const point = parseCoordinates(text);
  if (!point && text !== '') throw new BadCell(`isn't "latitude, longitude"`);
  return point ?? undefined;
}
