import { expect, it } from 'vitest';
import { parseClockTime, writeClockTime } from './clockTime';

it.each([
  ['9', 540],
  ['9am', 540],
  ['9:00 AM', 540],
  ['9:05\u202fPM', 1265],
  ['930', 570],
  ['0900', 540],
  ['09.30', 570],
  ['9h30', 570],
  ['14:15:00', 855],
  ['12am', 0],
  ['12:30 p.m.', 750],
  ['noon', 720],
  ['24:00', 1440],
  ['24:01', null],
  ['9:5', null],
  ['9:75', null],
  ['13pm', null],
  ['soon', null],
  ['', null],
])('reads "%s"', (text, minutes) => expect(parseClockTime(text)).toBe(minutes));

it('reads back every time that it writes', () => {
  for (let minutes = 0; minutes < 2880; minutes++) {
    expect(parseClockTime(writeClockTime(minutes))).toBe(minutes % 1440);
  }
});
