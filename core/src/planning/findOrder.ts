import { spotOf, type Clock, type LegSupply } from '../legs';
import type { Point, Stop } from '../model';
import { costOf, DEFAULT_LIMIT_MS, isBetter, SLICE_MS, startSearch } from '../optimizer';
import { cautionFor } from './caution';
import { inSequence, isSameSequence, pathOf, type Outing } from './outing';
import { nodesOf, problemOf, stopsAt } from './problem';

/** What one search of one route works with. */
export interface Errand {
  clock: Clock;
  legs: LegSupply;
  /** As it is at this moment. The drive may have moved on, but the plan is the same. */
  outing(): Outing;
  /** False from the edit that cancels it. Nothing else may be called after that. */
  wanted(): boolean;
  /** Resolves when no finger is on the list. */
  released(): Promise<void>;
}

export interface Finding {
  outing: Outing;
  /** Never worse than the outing's own. */
  order: Stop[];
  /** Legs were missing, so the roads may know a better order. */
  rough: boolean;
}

const MENDS = 2;

/** The time for mending an order after a small change. Most of it is set-up, so it grows. */
const mendMsFor = ({ stops }: Outing) => Math.min(Math.max(300, stops.length), DEFAULT_LIMIT_MS);

/** How long legs are waited for. Those still on the way then serve the next search. */
const patienceFor = ({ stops }: Outing) => 1000 + 8 * stops.length;

function withinPatience({ clock }: Errand, outing: Outing, fetching: Promise<boolean>) {
  return new Promise<boolean>((resolve, reject) => {
    const cancel = clock.after(patienceFor(outing), () => resolve(false));
    fetching.then(resolve, reject).finally(cancel);
  });
}

/** Fetches what a search needs, the legs under the present ETAs first. True if it got them all. */
export async function gatherLegs({ legs, outing, wanted }: Errand): Promise<boolean> {
  const present = outing();
  const path = pathOf(present, present.stops);
  if (present.stops.length < 2) return true;
  return (await legs.fetchAlong(path, wanted)) && legs.fetchAmong(path, wanted);
}

const cautiousProblem = ({ legs }: Errand, outing: Outing) =>
  problemOf(outing, legs.index().frozenSeconds(), cautionFor(outing, legs.index()));

async function search(errand: Errand, outing: Outing, from: Stop[], limitMs?: number) {
  const { clock, wanted } = errand;
  await clock.pause();
  const options = { order: nodesOf(outing, from), limitMs, now: clock.elapsed };
  const running = startSearch(cautiousProblem(errand, outing), options);
  do await clock.pause();
  while (wanted() && !running.run(SLICE_MS));
  return stopsAt(outing, running.best());
}

function betterOf(errand: Errand, outing: Outing, holder: Stop[], challenger: Stop[]): Stop[] {
  const problem = cautiousProblem(errand, outing);
  const cost = (order: Stop[]) => costOf(problem, nodesOf(outing, order));
  return isBetter(cost(challenger), cost(holder)) ? challenger : holder;
}

function lacksLegs({ legs, clock }: Errand, path: Point[]): boolean {
  const spots = path.map(spotOf);
  const [{ needs }, now] = [legs.index(), clock.now()];
  return spots.some((spot, at) => at > 0 && needs(spots[at - 1]!, spot, now));
}

/** A large route's order may use legs that were only estimated: fetch them, and think again. */
async function settleOnRoads(errand: Errand, outing: Outing, found: Stop[]): Promise<Finding> {
  let best = outing.stops;
  for (let mends = 0; errand.wanted(); mends++) {
    const path = pathOf(outing, found);
    const guessed = found.length > 1 && lacksLegs(errand, path);
    const rough =
      guessed &&
      !(await withinPatience(errand, outing, errand.legs.fetchAlong(path, errand.wanted)));
    await errand.clock.pause();
    best = betterOf(errand, outing, best, found);
    if (!guessed || rough || mends === MENDS) return { outing, order: best, rough };
    found = await search(errand, outing, best, mendMsFor(outing));
  }
  return { outing, order: best, rough: true };
}

/** Fetches, searches, and calls `apply` in the same turn as its last look at the route. */
export async function findOrder(errand: Errand, apply: (finding: Finding) => void): Promise<void> {
  const supplied = await withinPatience(errand, errand.outing(), gatherLegs(errand));
  let earlier: Stop[] | undefined;
  while (errand.wanted()) {
    const outing = errand.outing();
    const order = earlier
      ? await search(errand, outing, inSequence(outing.stops, earlier), mendMsFor(outing))
      : await search(errand, outing, outing.stops);
    const finding = supplied
      ? await settleOnRoads(errand, outing, order)
      : { outing, order: betterOf(errand, outing, outing.stops, order), rough: true };
    await errand.clock.pause();
    await errand.released();
    if (!errand.wanted()) return;
    // Otherwise the drive has moved on, and what was found is mended to begin at its current stop.
    if (isSameSequence(outing.stops, errand.outing().stops)) return apply(finding);
    earlier = finding.order;
  }
}
