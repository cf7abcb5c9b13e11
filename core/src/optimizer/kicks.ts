import { exchange, reversal } from './move';
import { randomBelow, type Random } from './random';
import type { Workspace } from './workspace';

const SPATIAL_SHARE = 0.5;
/** How many positions the cuts of a kick may span, with no windows and with one on every stop. */
const REACH = { untimed: 30, timed: 9 };
const SNAP = { tries: 2, reach: 3 };
const WALK = { steps: 2, neighbours: 16 };

/** Disturbs the tour around one place. The more stops have windows, the smaller the kick. */
export function kick(workspace: Workspace, random: Random): void {
  const timedShare = workspace.timetable.timedCount / workspace.tour.last;
  const reach = REACH.untimed + (REACH.timed - REACH.untimed) * timedShare;
  const cuts =
    random() < SPATIAL_SHARE * (1 - timedShare)
      ? cutsNearInSpace(workspace, random)
      : cutsNearInOrder(workspace, random, reach);
  const [a, b, c, d] = [...new Set(cuts.map((cut) => towardsLongLeg(workspace, random, cut)))].sort(
    (x, y) => x - y,
  );
  if (a === undefined || b === undefined) return;
  if (c === undefined) return workspace.apply(reversal(a, b));
  if (d === undefined) return workspace.apply(exchange(a, b, c));
  // The double bridge, which no single move undoes: three segments return in the opposite order.
  workspace.apply(exchange(a, b, d));
  workspace.apply(exchange(a, a + c - b, a + d - b));
}

/** Long legs lie between clusters, and cuts there change the tour's shape at little cost. */
function towardsLongLeg({ tour }: Workspace, random: Random, cut: number): number {
  let longest = cut;
  for (let count = 0; count < SNAP.tries; count++) {
    const other = cut - SNAP.reach + randomBelow(random, 2 * SNAP.reach + 1);
    if (other >= 0 && other < tour.last && tour.legs[other]! > tour.legs[longest]!) longest = other;
  }
  return longest;
}

function cutsNearInOrder({ tour }: Workspace, random: Random, reach: number): number[] {
  const first = randomBelow(random, tour.last);
  const cut = () => (first + randomBelow(random, reach)) % tour.last;
  return [first, cut(), cut(), cut()];
}

/** Cuts along a random walk over neighbours, which may lie on far-apart stretches of the tour. */
function cutsNearInSpace({ tour, neighbours }: Workspace, random: Random): number[] {
  const cuts: number[] = [];
  let node = randomBelow(random, tour.last);
  while (cuts.length < 4) {
    cuts.push(tour.positions[node]!);
    for (let step = 0; step < WALK.steps; step++) {
      const { nodes } = neighbours[node]!;
      const next = nodes[randomBelow(random, Math.min(nodes.length, WALK.neighbours))]!;
      if (next !== tour.last) node = next;
    }
  }
  return cuts;
}
