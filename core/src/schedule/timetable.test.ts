import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { alongTheRoad, minutesAway, sampleRoute } from '../../testing/sampleRoute';
import { arriveAt, finishStop, startDrive } from '../route';
import { dateToMoveTo, estimateLeg, instantOf, roundUpToMinute, timetableOf } from '.';

const at = (time) => Date.parse(`2027-03-01T${time}Z`);
const clock = (instant) => new Date(instant).toISOString().slice(11, 16);
const timed = (doc, now = 0, legs = alongTheRoad) => timetableOf(doc, undefined, legs, now);
const etas = (doc, now?) => timed(doc, now).pending.map((visit) => clock(visit.eta));

describe('before Start', () => {
  it('adds legs and jobs, and waits for a window even at the first stop', () => {
    const doc = sampleRoute([{ ...minutesAway(10), windowStart: 510 }, minutesAway(15)]);
    expect(etas(doc)).toEqual(['08:30', '08:38']);
  });

  it('is late by a minute when a second past the window', () => {
    const byTenPast = (minutes) => sampleRoute([{ ...minutesAway(minutes), windowEnd: 490 }]);
    expect(timed(byTenPast(10)).pending[0].lateMin).toBe(0);
    expect(timed(byTenPast(10 + 1 / 60)).pending[0].lateMin).toBe(1);
  });

  it('drives to each kind of end and says how far past the end time that is', () => {
    const finish = (end) => timed(sampleRoute([minutesAway(10)], { endTime: 500, ...end }));
    expect(finish({})).toMatchObject({ finishAt: at('08:13'), overtimeMin: 0 });
    expect(finish({ returnToStart: true })).toMatchObject({ overtimeMin: 3 });
    expect(finish({ end: minutesAway(40) })).toMatchObject({ finishAt: at('08:43') });
  });

  it('reads an end time before the start time as the next day', () => {
    const night = sampleRoute([minutesAway(60)], { startTime: 23 * 60 + 30, endTime: 30 });
    expect(timed(night).overtimeMin).toBe(3);
  });

  it('marks every ETA from the first estimated leg on', () => {
    const doc = sampleRoute([10, 20, 30].map(minutesAway));
    const gap = (from, to) => (to.lon === 0.2 ? undefined : alongTheRoad(from, to));
    expect(timed(doc, 0, gap).pending.map((visit) => visit.estimated)).toEqual([false, true, true]);
  });

  it('estimates 1.3 times the straight line at the fallback speed', () => {
    const leg = estimateLeg({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 40);
    expect(leg).toEqual({ meters: 144_554, seconds: 13_010 });
  });

  it('has numbers but no ETAs without a start', () => {
    const { pending } = timed(sampleRoute([minutesAway(10)], { start: null }));
    expect(pending).toMatchObject([{ number: 1, eta: null }]);
  });

  it('warns exactly when the ETA as shown is past the window', () => {
    const stop = fc.record({ away: fc.double({ min: 0, max: 30, noNaN: true }), by: fc.nat(120) });
    fc.assert(
      fc.property(fc.array(stop, { maxLength: 8 }), (stops) => {
        const doc = sampleRoute(
          stops.map((s) => ({ ...minutesAway(s.away), windowEnd: 480 + s.by })),
        );
        for (const { eta, lateMin, stop } of timed(doc).pending) {
          const shownLate = (roundUpToMinute(eta) - instantOf(doc.route, stop.windowEnd)) / 60_000;
          expect(lateMin).toBe(Math.max(0, shownLate));
        }
      }),
      { seed: 5 },
    );
  });
});

describe('from Start on', () => {
  const started = startDrive(sampleRoute([10, 20, 30].map(minutesAway)), undefined, at('09:00'));
  const [first] = started.order.stopIds;

  it('runs from the real clock, holding still while the driver is on the way', () => {
    expect(etas(started, at('09:00'))).toEqual(['09:10', '09:23', '09:36']);
    expect(etas(started, at('09:08'))).toEqual(['09:10', '09:23', '09:36']);
    expect(etas(started, at('09:30'))).toEqual(['09:30', '09:43', '09:56']);
  });

  it('retimes from an arrival, and again when the job overruns', () => {
    const arrived = arriveAt(started, first, at('09:05'));
    expect(etas(arrived, at('09:05'))).toEqual(['09:05', '09:18', '09:31']);
    expect(etas(arrived, at('09:20'))).toEqual(['09:05', '09:30', '09:43']);
  });

  it('leaves from a finished stop, but not from one skipped from afar', () => {
    const after = (ending) => finishStop(started, undefined, first, ending, at('09:02'));
    expect(etas(after('done'), at('09:02'))[0]).toBe('09:12');
    expect(etas(after('skipped'), at('09:02'))[0]).toBe('09:22');
  });
});

describe('the route clock', () => {
  it('follows the wall clock across a daylight saving change', () => {
    const route = { date: '2027-03-13', timeZone: 'America/New_York' };
    expect(instantOf(route, 23 * 60 + 30)).toBe(Date.parse('2027-03-14T04:30Z'));
    expect(instantOf(route, 1440 + 6 * 60)).toBe(Date.parse('2027-03-14T10:00Z'));
  });

  it.each([
    [480, '2027-03-01T19:00Z', null],
    [480, '2027-03-01T22:00Z', null],
    [480, '2027-03-03T07:00Z', '2027-03-03'],
    [1410, '2027-03-02T00:10Z', null],
    [1410, '2027-03-04T00:10Z', '2027-03-03'],
  ])('for a start at minute %i, driven at %s, offers %s', (startTime, now, date) => {
    expect(dateToMoveTo(sampleRoute([], { startTime }).route, Date.parse(now))).toBe(date);
  });
});
