import type { Block } from './block';

/** The part of the phone's storage that the cache needs. */
export interface TextStore {
  get(key: string): Promise<string | null>;
  set(key: string, text: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** Blocks that are saved as one value, and forgotten together. Later pieces have higher ids. */
export interface Piece {
  id: number;
  blocks: Block[];
}

const KEY_PREFIX = 'legs:piece:';
const VERSION = 1;

const keyOf = (id: number) => KEY_PREFIX + id;

// Checking each number with a schema would take longer than the rest of the launch.
const isWhole = ({ sources, targets, seconds, meters }: Block) =>
  seconds.length === sources.length * targets.length && meters.length === seconds.length;

/** Oldest first. */
export async function listPieces(store: TextStore): Promise<number[]> {
  return (await store.keys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => Number(key.slice(KEY_PREFIX.length)))
    .sort((a, b) => a - b);
}

/** Undefined if it can't be read, is damaged or comes from another version. */
export async function readPiece(store: TextStore, id: number): Promise<Piece | undefined> {
  try {
    const { version, blocks } = JSON.parse((await store.get(keyOf(id))) ?? '');
    return version === VERSION && blocks.every(isWhole) ? { id, blocks } : undefined;
  } catch {
    return undefined;
  }
}

export const writePiece = (store: TextStore, { id, blocks }: Piece) =>
  store.set(keyOf(id), JSON.stringify({ version: VERSION, blocks }));

export const removePieces = (store: TextStore, ids: number[]) => store.remove(ids.map(keyOf));
