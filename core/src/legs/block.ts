import type { MatrixReply } from '../model';
import type { Spot } from './spot';

/** Every leg from some spots to some others: the shape of one call to the backend. */
export interface Rectangle {
  sources: Spot[];
  targets: Spot[];
}

/** One reply, kept as it came, so that a leg costs two numbers and no key of its own. */
export interface Block extends Rectangle {
  fetchedAt: number;
  /** Row by row. `NO_ROAD` where none joins the pair. */
  seconds: number[];
  meters: number[];
}

export const NO_ROAD = -1;

/** Undefined if the reply doesn't have the shape that was asked for. */
export function blockOf(asked: Rectangle, { legs }: MatrixReply, fetchedAt: number) {
  const block: Block = { ...asked, fetchedAt, seconds: [], meters: [] };
  if (legs.length !== asked.sources.length) return undefined;
  for (const row of legs) {
    if (row.length !== asked.targets.length) return undefined;
    for (const leg of row) {
      block.seconds.push(leg ? Math.round(leg.seconds) : NO_ROAD);
      block.meters.push(leg ? Math.round(leg.meters) : 0);
    }
  }
  return block;
}

/** About how many characters the block takes as JSON. */
export const weightOf = ({ sources, targets, seconds }: Block) =>
  80 + 16 * (sources.length + targets.length) + 9 * seconds.length;
