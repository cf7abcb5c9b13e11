import type { Bounds, Leg, MatrixReply, MatrixRequest, Point } from '@multistop/core/model';
import { metersBetween } from '@multistop/core/schedule';
import type { Actor } from '@valhallajs/valhallajs';
import { LRUCache } from 'lru-cache';
import { degreesOutside } from '../maps/bounds';
import { FairQueue } from './fairQueue';
import { valhallaConfig } from './valhallaConfig';

export interface Caller {
  account: string;
  /** Aborts once nobody waits for the answer. */
  signal?: AbortSignal;
}

/** Calls share libuv's four threads with files, compression and DNS, so they get two. */
const queue = new FairQueue(2);

/** Each call is kept short, since the queue can only change accounts between calls. */
const SOURCES_PER_CALL = 8;
/** Past this, a single source searches much of a large map. */
const FAR_METERS = 20_000;
const TARGETS_PER_CALL = 500;
const COLUMN_SOURCES_PER_CALL = 25;
const POINTS_PER_SCREENING = 100;
/** A coarse first check, since Valhalla throws on points such as the poles. */
const OFF_MAP_DEGREES = 1;

/** Valhalla tells actors apart by memory address, so a freed one could lend a new one its tiles. */
const everyActor: Actor[] = [];

const keyOf = ({ lat, lon }: Point) => `${lat},${lon}`;
const chunks = <T>(items: T[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
const uniquePoints = (points: Point[]) => [...new Map(points.map((p) => [keyOf(p), p])).values()];

type Table = (number | null)[][];
type Stopping = Point & { preferred_side: 'same' | 'either' };
type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Driving legs on one road graph. */
export class RoadRouter {
  private readonly screened = new LRUCache<string, Stopping | false>({ max: 50_000 });

  private constructor(
    private readonly outward: Actor,
    private readonly bothWays: Actor,
    private readonly bounds: Bounds,
  ) {
    everyActor.push(outward, bothWays);
  }

  static async open(dir: string, bounds: Bounds): Promise<RoadRouter> {
    const { Actor } = await import('@valhallajs/valhallajs');
    return new RoadRouter(
      new Actor(valhallaConfig(dir, 'timedistancematrix')),
      new Actor(valhallaConfig(dir, 'costmatrix')),
      bounds,
    );
  }

  async matrix({ sources, targets }: MatrixRequest, caller: Caller): Promise<MatrixReply['legs']> {
    const inTurn: InTurn = (task) =>
      queue.run(caller.account, () => {
        caller.signal?.throwIfAborted();
        return task();
      });
    const usable = await this.screen(uniquePoints([...sources, ...targets]), inTurn);
    const usableOf = (points: Point[]) =>
      uniquePoints(points).flatMap((p) => usable.get(keyOf(p)) ?? []);
    const [from, to] = [usableOf(sources), usableOf(targets)];

    const legs = new Map(from.map((point) => [keyOf(point), new Map<string, Leg>()]));
    const isSpread = [...from, ...to].some(
      (point) => metersBetween(point, to[0] ?? point) > FAR_METERS,
    );
    const calls = chunks(to, TARGETS_PER_CALL).flatMap((columns) => {
      // Given more sources than targets, the outward search runs backwards and gives other times.
      // The two-way search agrees with it, and is the quicker way to fill a single column.
      const [actor, size] =
        columns.length === 1 && from.length > 1
          ? [this.bothWays, COLUMN_SOURCES_PER_CALL]
          : [this.outward, isSpread ? 1 : Math.min(columns.length, SOURCES_PER_CALL)];
      return chunks(from, size).map((rows) => inTurn(() => fill(legs, actor, rows, columns)));
    });
    await Promise.all(calls);
    const targetKeys = targets.map(keyOf);
    return sources.map((source) => {
      const row = legs.get(keyOf(source));
      return targetKeys.map((key) => row?.get(key) ?? null);
    });
  }

  /** How to stop at each point that is near a road. One that isn't would fail a whole matrix. */
  private async screen(points: Point[], inTurn: InTurn): Promise<Map<string, Stopping>> {
    const stoppings = new Map<string, Stopping>();
    const unknown = points.filter((point) => {
      const known = this.screened.get(keyOf(point));
      if (known) stoppings.set(keyOf(point), known);
      return known === undefined && degreesOutside(this.bounds, point) < OFF_MAP_DEGREES;
    });
    const screenings = chunks(unknown, POINTS_PER_SCREENING).map(async (batch) => {
      // The left of a one-way street has no kerb-side approach, so it is reached from the other.
      for (const side of ['same', 'either'] as const) {
        const locations = batch
          .filter((point) => !stoppings.has(keyOf(point)))
          .map(({ lat, lon }) => ({ lat, lon, preferred_side: side }));
        if (locations.length === 0) break;
        const found = await inTurn(() => this.outward.locate({ costing: 'auto', locations }));
        locations.forEach((location, i) => {
          if (found[i].edges?.length > 0) stoppings.set(keyOf(location), location);
        });
      }
      for (const key of batch.map(keyOf)) this.screened.set(key, stoppings.get(key) ?? false);
    });
    await Promise.all(screenings);
    return stoppings;
  }
}

async function fill(
  legs: Map<string, Map<string, Leg>>,
  actor: Actor,
  from: Stopping[],
  to: Stopping[],
) {
  const reply = await actor.matrix({
    costing: 'auto',
    // Or the two-way search would keep to main roads, and disagree with the outward one.
    costing_options: { auto: { disable_hierarchy_pruning: true } },
    verbose: false,
    sources: from,
    targets: to,
  });
  const { durations, distances }: { durations: Table; distances: Table } = reply.sources_to_targets;
  const targetKeys = to.map(keyOf);
  from.map(keyOf).forEach((source, row) => {
    targetKeys.forEach((target, column) => {
      const [seconds, km] =
        source === target ? [0, 0] : [durations[row]![column], distances[row]![column]];
      if (seconds == null || km == null) return;
      legs
        .get(source)!
        .set(target, { seconds: Math.round(seconds), meters: Math.round(km * 1000) });
    });
  });
}
