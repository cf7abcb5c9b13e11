import { describe, expect, it } from 'vitest';
import { minutesAway, sampleRoute } from '../../testing/sampleRoute';
import { parseClockTime } from '../schedule';
import { routeFormOf, routeFormSchema, stopChanges, stopFormOf, stopFormSchema } from '.';

const doc = sampleRoute([minutesAway(10)]);
const [stop] = Object.values(doc.stops);
const errorsOf = (result) => result.error?.issues.map((issue) => issue.path[0]);

describe('the stop form', () => {
  const save = (start, typed) =>
    stopFormSchema(parseClockTime(start)).safeParse({ ...stopFormOf(stop), ...typed });

  it.each([
    ['23:30', '', '06:00', null, 1440 + 360],
    ['23:30', '01:00', '', 1440 + 60, null],
    ['23:30', '23:45', '00:30', 1425, 1440 + 30],
    ['20:00', '07:00', '21:00', 420, 1260],
    ['10:30', '', '10:00', null, 600],
  ])('from %s, guesses the days of "%s" to "%s"', (start, from, to, windowStart, windowEnd) => {
    expect(save(start, { from, to }).data).toMatchObject({ windowStart, windowEnd });
  });

  it('refuses a window that ends before it starts, until the end is moved a day', () => {
    const typed = { from: '22:00', to: '02:00' };
    expect(save('08:00', typed).error.issues).toMatchObject([
      { message: expect.stringContaining('+1 day'), path: ['to'] },
    ]);
    expect(save('08:00', { ...typed, toNextDay: true }).data.windowEnd).toBe(1440 + 120);
  });

  it.each(['', '241', '-1', '2.5', '1e2', 'ten'])('refuses "%s" minutes per job', (serviceMin) => {
    expect(errorsOf(save('08:00', { serviceMin }))).toEqual(['serviceMin']);
  });

  it('asks whether a bare 2 is morning or afternoon', () => {
    expect(save('08:00', { from: '2', to: '4pm' }).error.issues).toMatchObject([
      { message: expect.stringContaining('am or pm'), path: ['from'] },
    ]);
  });

  it('names each field that is wrong', () => {
    expect(errorsOf(save('08:00', { notes: 'x'.repeat(501), from: 'soon' }))).toEqual([
      'notes',
      'from',
    ]);
  });

  it('saves only what changed, and a window whole', () => {
    expect(stopChanges(stop, save('08:00', {}).data)).toEqual({});
    expect(stopChanges(stop, save('08:00', { to: '9' }).data)).toEqual({
      windowStart: null,
      windowEnd: 540,
    });
  });
});

describe('the route form', () => {
  const save = (typed) => routeFormSchema.safeParse({ ...routeFormOf(doc.route), ...typed });

  it('returns the settings that it was given', () =>
    expect(doc.route).toMatchObject(save({}).data));

  it('names each field that is wrong', () => {
    const typed = {
      name: ' ',
      date: '2027-02-30',
      startTime: '',
      endTime: 'late',
      fallbackSpeedKmh: '0',
    };
    expect(errorsOf(save(typed))).toEqual(Object.keys(typed));
  });
});
