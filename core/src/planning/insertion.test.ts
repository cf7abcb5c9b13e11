import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planningRig, scatteredHouses } from '../../testing/planningRig';
import { minutesAway, sampleRoute } from '../../testing/sampleRoute';
import { costOf } from '../optimizer';
import { EditRefused, finishStop, startDrive } from '../route';
import { idsOf, outingOf } from './outing';
import { nodesOf, problemOf } from './problem';
import { indexBlocks } from '../legs/legIndex';

const road = (...minutes) => minutes.map(minutesAway);
const places = (rig) => rig.addresses().map((address) => parseInt(address));

it.each([
  ['in its cheapest gap', {}, [10, 20, 30]],
  ['last without auto-optimize', { autoOptimize: false }, [10, 30, 20]],
  ['in its cheapest gap with no start yet', { start: null }, [10, 20, 30]],
])('puts a new stop %s', (_, settings, expected) => {
  const rig = planningRig(sampleRoute(road(10, 30), settings));
  rig.add(road(20));
  expect(places(rig)).toEqual(expected);
});

it('puts a new stop where its window is met', () => {
  const rig = planningRig(sampleRoute([{ ...minutesAway(1), serviceMin: 60 }]));
  rig.add([{ ...minutesAway(5), windowEnd: 8 * 60 + 30 }]);
  expect(places(rig)).toEqual([5, 1]);
});

it('never puts a new stop before the current one, and gives it the next number', () => {
  const rig = planningRig(sampleRoute(road(20, 40)));
  rig.edit((doc) => startDrive(doc, undefined, rig.clock.now()));
  rig.add(road(19));
  expect(places(rig)).toEqual([20, 19, 40]);
  expect(rig.table().pending.map((visit) => visit.number)).toEqual([1, 3, 2]);
});

it('refuses on a locked route', () => {
  const doc = sampleRoute([]);
  const rig = planningRig({ ...doc, route: { ...doc.route, locked: true } });
  expect(() => rig.add(road(1))).toThrow(EditRefused);
});

it('gives an import of 2,000 a usable order at once', () => {
  const houses = scatteredHouses(2000);
  const rig = planningRig(sampleRoute([]));
  rig.add(houses);
  expect(rig.pending()).toHaveLength(2000);
  expect(rig.table().meters).toBeLessThan(planningRig(sampleRoute(houses)).table().meters / 20);
});

it('adds any number of stops without losing one or changing the sequence of the others', () => {
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.nat(60),
      fc.boolean(),
      fc.boolean(),
      (had, added, started, start) => {
        const rig = planningRig(sampleRoute(scatteredHouses(had), start ? {} : { start: null }));
        if (started && had > 0) rig.edit((doc) => startDrive(doc, undefined, 0));
        const before = idsOf(rig.pending());
        rig.add(scatteredHouses(added, 2));
        const after = idsOf(rig.pending());
        expect(new Set(rig.doc.order.stopIds).size).toBe(had + added);
        expect(after.filter((id) => before.includes(id))).toEqual(before);
        if (rig.doc.drive) expect(after[0]).toBe(before[0]);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('poses the optimizer the same day that the timetable shows', () => {
  const minute = fc.option(fc.integer({ min: 7 * 60, max: 11 * 60 }));
  const job = fc.record({ serviceMin: fc.nat(30), windowStart: minute, windowEnd: minute });
  const ends = fc.constantFrom({}, { returnToStart: true }, { end: minutesAway(7) });
  const jobs = fc.array(job, { minLength: 3, maxLength: 8 });
  fc.assert(
    fc.property(jobs, ends, fc.nat(2), (jobs, end, done) => {
      const drafts = scatteredHouses(jobs.length).map((house, at) => ({ ...house, ...jobs[at] }));
      const rig = planningRig(sampleRoute(drafts, end));
      for (const { id } of rig.pending().slice(0, done)) {
        rig.edit((doc) => finishStop(doc, undefined, id, 'done', rig.clock.now() - 1000));
      }
      const outing = outingOf(rig, rig.planner.legs(), rig.clock.now());
      const cost = costOf(
        problemOf(outing, indexBlocks([]).seconds, 1),
        nodesOf(outing, outing.stops),
      );

      const { pending, finishAt } = rig.table();
      const movable = pending.slice(-outing.stops.length || pending.length);
      expect(outing.departAt + cost.finish * 1000).toBe(finishAt);
      expect(cost.lateStops).toBe(movable.filter((visit) => visit.lateMin > 0).length);
    }),
    { seed: 1 },
  );
});
