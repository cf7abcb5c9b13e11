import { isNumberCell, type Cell } from '../sheet';
import { readText } from './text';
import { saysNothing, Unreadable } from './unreadable';

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const ANGLE = new RegExp(
  `^([+nsew-])? ?${NUMBER} ?(?:[°º] ?(?:${NUMBER} ?['′’] ?(?:${NUMBER} ?(?:["″”]|'') ?)?)?)?([nsew])?$`,
);

const AXES = {
  lat: { name: 'latitude', limit: 90, signs: '+n-s' },
  lon: { name: 'longitude', limit: 180, signs: '+e-w' },
};

/** Reads 40.7, "40,7", "73.7 W" or 40°42'15"N. */
export function readDegrees(cell: Cell, axis: keyof typeof AXES): number | null | Unreadable {
  const { name, limit, signs } = AXES[axis];
  let degrees = isNumberCell(cell) && !cell.isTime ? cell.number : NaN;
  if (!isNumberCell(cell)) {
    const text = readText(cell).toLowerCase().replace(/,/g, '.').replace(/[−–]/, '-');
    if (saysNothing(text)) return null;
    const [, before, whole, minutes = 0, seconds = 0, after] = ANGLE.exec(text) ?? [];
    const side = signs.indexOf(before ?? after ?? '+');
    if (side >= 0 && !(before && after) && +minutes < 60 && +seconds < 60) {
      degrees = (side < 2 ? 1 : -1) * (Number(whole) + +minutes / 60 + +seconds / 3600);
    }
  }
  return Math.abs(degrees) <= limit ? degrees : new Unreadable(`isn't a ${name}`);
}
