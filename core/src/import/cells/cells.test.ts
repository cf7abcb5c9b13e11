import { describe, expect, it } from 'vitest';
import { writeClockTime } from '../../schedule';
import { readDegrees } from './degrees';
import { readDuration } from './duration';
import { BadCell, readCode, readPhone } from './text';
import { readWindowCell } from './time';

const number = (value, format = 'General') => ({ number: value, format, isTime: false });
const time = (value, format = 'h:mm') => ({ number: value, format, isTime: true });

describe('times', () => {
  const read = (cell) =>
    Object.entries(readWindowCell(cell, 'America/New_York'))
      .map(([side, { minutes }]) => `${side} ${writeClockTime(minutes)}`)
      .join(' ');

  it.each([
    ...['9am', '9:00 AM', '09.00', '0900', '9h', '09:00:00', '9 Uhr', '0.375', '0,375', '3.75E-01'],
    ...['1/6/2027 9:00', '06.01.2027 09:00', '6 Jan 2027 9am', '2027-01-06T09:00:00.000'],
    ...['2027-01-06T14:00:00Z', '2027-01-06T09:00:00-05:00', '2027-01-06 09:00:00 -0500'],
    ...['46393.375', number(0.375), number(900), time(0.375), time(46393.375, 'm/d/yy h:mm')],
  ])('reads %j as 09:00', (cell) => expect(read(cell)).toBe('at 09:00'));

  it.each([
    ['0.4583', 'at 11:00'],
    ['5E-01', 'at 12:00'],
    [number(9.3, '0.00'), 'at 09:30'],
    ['9:00-11:30', 'from 09:00 to 11:30'],
    ['0900 – 1130', 'from 09:00 to 11:30'],
    ['2-4pm', 'from 14:00 to 16:00'],
    ['11-1pm', 'from 11:00 to 13:00'],
    ['9am to 5', 'from 09:00 to 17:00'],
    ['between 9 and noon', 'from 09:00 to 12:00'],
    ['2027-01-06 09:00-11:00', 'from 09:00 to 11:00'],
    ['2027-01-06 09:00 - 2027-01-06 11:00', 'from 09:00 to 11:00'],
    ['by 2pm', 'to 14:00'],
    ['after 14:00', 'from 14:00'],
    ['any time', ''],
  ])('reads %j', (cell, expected) => expect(read(cell)).toBe(expected));

  it.each([
    ...['2', '2-4', '9.5', '0.30', '25:00', 'after lunch', '2027-01-06', '9-11, 14-16', '#N/A'],
    ...[time(46393, 'm/d/yy'), time(9), time(25 / 24, '[h]:mm'), number(-0.5), null],
  ])('refuses to guess at %j', (cell) => expect(() => read(cell)).toThrow(BadCell));
});

describe('durations', () => {
  it.each([
    '5',
    '5.0',
    '5 min',
    "5'",
    '0:05',
    '00:05:00',
    '300 s',
    'PT5M',
    '4,5',
    '0.003472',
    time(5 / 1440),
  ])('reads %j as 5 minutes', (cell) => expect(readDuration(cell, '')).toBe(5));

  it.each([
    ['1h30', '', 90],
    ['1,5 hours', '', 90],
    ['300', 'serviceTimeSeconds', 5],
    ['0.25', 'Duration (hours)', 15],
    ['5', 'Duration (h:mm)', 5],
    ['0', '', 0],
  ])('reads %j under %j', (cell, header, minutes) =>
    expect(readDuration(cell, header)).toBe(minutes),
  );

  it.each(['0.5', '-5', '241', '5-10', 'a while', 'pt'])('refuses %j', (cell) =>
    expect(() => readDuration(cell, '')).toThrow(BadCell),
  );
});

describe('degrees', () => {
  it.each(['-73.75', '-73,75', '−73.75', '73.75° W', 'W 73.75', `73°45'0"W`, number(-73.75, '0')])(
    'reads %j',
    (cell) => expect(readDegrees(cell, 'lon')).toBe(-73.75),
  );

  it.each(['73.75 N', '-73.75 W', '-73.750.626', '181', '(73.75)'])('refuses %j', (cell) =>
    expect(() => readDegrees(cell, 'lon')).toThrow(BadCell),
  );
});

describe('postcodes and phones', () => {
  it.each(['02134', "'02134", '="02134"', '02134.0', number(2134, '00000')])(
    'keeps the leading zero of %j',
    (cell) => expect(readCode(cell)).toBe('02134'),
  );

  it('keeps every digit of a phone stored as a number', () =>
    expect(readPhone(number(447700900123))).toBe('447700900123'));

  it.each(['4.47701E+11', '12-Oct', time(46393, 'd-mmm'), '#REF!', 'ask Sam'])(
    'refuses %j',
    (cell) => expect(() => readPhone(cell)).toThrow(BadCell),
  );
});
