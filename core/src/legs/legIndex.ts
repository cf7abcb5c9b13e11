import { MAX_MATRIX_PAIRS, type Leg } from '../model';
import { NO_ROAD, type Block } from './block';
import type { Spot } from './spot';

const HOUR_MS = 3_600_000;
export const FRESH_MS = 7 * 24 * HOUR_MS;
/** Shorter, because the server may have been given a map that covers the pair. */
export const NO_ROAD_FRESH_MS = HOUR_MS;

/** A block's number times this, plus a leg's place in the block, is the leg's address. */
const BLOCK_SPAN = MAX_MATRIX_PAIRS;

interface Source {
  /** Where each of this spot's rows begins, oldest first. */
  rowAddresses: number[];
  /** The newest address for each target, filled on first use: most saved rows are never read. */
  addresses: Map<Spot, number>;
  rowsRead: number;
  /** The leg that `find` gave last: every tap retimes the same path. */
  lastTarget: Spot;
  lastAddress: number;
}

const NOWHERE: Spot = -1;

const newSource = (): Source => ({
  rowAddresses: [],
  addresses: new Map(),
  rowsRead: 0,
  lastTarget: NOWHERE,
  lastAddress: 0,
});

/** A leg's road seconds, or `NO_ROAD`. */
export type RoadSeconds = (from: Spot, to: Spot) => number;

/** Finds legs in blocks. Blocks are only ever added, and a later one hides an earlier one. */
export function indexBlocks(initial: readonly Block[]) {
  const blocks: Block[] = [];
  const sources = new Map<Spot, Source>();
  const targeted = new Set<Spot>();
  const blockAt = (address: number) => blocks[(address / BLOCK_SPAN) | 0]!;
  const secondsAt = (address: number | undefined) =>
    address === undefined ? NO_ROAD : blockAt(address).seconds[address % BLOCK_SPAN]!;

  function add(block: Block) {
    const first = blocks.length * BLOCK_SPAN;
    blocks.push(block);
    block.sources.forEach((spot, row) => {
      let source = sources.get(spot);
      if (!source) sources.set(spot, (source = newSource()));
      source.rowAddresses.push(first + row * block.targets.length);
      source.lastTarget = NOWHERE;
    });
    for (const spot of block.targets) targeted.add(spot);
  }
  initial.forEach(add);

  function addressOf(from: Spot, to: Spot): number | undefined {
    const source = sources.get(from);
    if (!source) return undefined;
    const { rowAddresses, addresses } = source;
    while (source.rowsRead < rowAddresses.length) {
      const first = rowAddresses[source.rowsRead++]!;
      const { targets } = blockAt(first);
      for (let at = 0; at < targets.length; at++) addresses.set(targets[at]!, first + at);
    }
    return addresses.get(to);
  }

  /** Searches the rows from `oldest` on, newest first, for an address under `limit`. */
  function scan({ rowAddresses }: Source, to: Spot, oldest: number, limit: number) {
    for (let row = rowAddresses.length - 1; row >= oldest; row--) {
      const first = rowAddresses[row]!;
      const at = first < limit ? blockAt(first).targets.indexOf(to) : -1;
      if (at !== -1) return first + at;
    }
    return undefined;
  }

  /** For a tap, which reads a leg or two of each row: too little to fill the row's map for. */
  function find(from: Spot, to: Spot): number | undefined {
    const source = targeted.has(to) ? sources.get(from) : undefined;
    if (!source) return undefined;
    if (source.lastTarget !== to) {
      const address = scan(source, to, source.rowsRead, Infinity) ?? source.addresses.get(to);
      if (address === undefined) return undefined;
      source.lastTarget = to;
      source.lastAddress = address;
    }
    return source.lastAddress;
  }

  return {
    add,

    /** The road leg, fresh or stale. */
    leg(from: Spot, to: Spot): Leg | undefined {
      if (from === to) return { seconds: 0, meters: 0 };
      const address = find(from, to);
      if (address === undefined) return undefined;
      const block = blockAt(address);
      const at = address % BLOCK_SPAN;
      const seconds = block.seconds[at]!;
      return seconds === NO_ROAD ? undefined : { seconds, meters: block.meters[at]! };
    },

    seconds: (from: Spot, to: Spot) => (from === to ? 0 : secondsAt(find(from, to))),

    /** Whether the leg is unknown, or so old that it should be asked for again. */
    needs(from: Spot, to: Spot, now: number): boolean {
      if (from === to) return false;
      const address = addressOf(from, to);
      if (address === undefined) return true;
      const block = blockAt(address);
      const life = secondsAt(address) === NO_ROAD ? NO_ROAD_FRESH_MS : FRESH_MS;
      // A leg from the future was fetched while the phone's clock was wrong.
      return now - block.fetchedAt >= life || block.fetchedAt - now >= life;
    },

    /** For a search, which reads whole rows and must not see blocks that arrive meanwhile. */
    frozenSeconds(): RoadSeconds {
      const limit = blocks.length * BLOCK_SPAN;
      return (from, to) => {
        if (from === to) return 0;
        let address = addressOf(from, to);
        if (address !== undefined && address >= limit) {
          address = scan(sources.get(from)!, to, 0, limit);
        }
        return secondsAt(address);
      };
    },
  };
}

export type LegIndex = ReturnType<typeof indexBlocks>;
