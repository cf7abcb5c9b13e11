import { z } from 'zod';
import type { Entry, KeyValueStore } from './KeyValueStore';
import { SavedJson } from './savedJson';

/** Named JSON values. One that is the same object as last time is not written again. */
export type Shards = Map<string, unknown>;

const PREFIX = 'state:';
const INDEX_KEY = `${PREFIX}index`;

/** Android can't read a value near 2 MB, and a character takes up to three bytes. */
const PIECE_LENGTH = 500_000;

const indexSchema = z.object({
  generation: z.number(),
  shards: z.record(z.string(), z.tuple([z.number(), z.number()])),
});
type Index = z.infer<typeof indexSchema>;

const pieceKeys = (name: string, [generation, pieces]: [number, number]) =>
  Array.from({ length: pieces }, (_, piece) => `${PREFIX}${name}:${generation}:${piece}`);

const listedKeys = (index: Index) =>
  Object.entries(index.shards).flatMap(([name, at]) => pieceKeys(name, at));

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let from = 0; from < text.length;) {
    let to = from + PIECE_LENGTH;
    // Half of an emoji would not survive the trip through UTF-8.
    if ((text.codePointAt(to - 1) ?? 0) > 0xffff) to -= 1;
    pieces.push(text.slice(from, to));
    from = to;
  }
  return pieces;
}

/**
 * Reads every shard, or throws. Writing is only possible through the result, so a failed read can
 * never lead to an overwrite. Changed shards go under new keys and the index switches to them in
 * one last write, so an app killed at any point reopens with all of a save or none of it.
 */
export async function openShardFile(store: KeyValueStore) {
  const indexText = await store.get(INDEX_KEY);
  let index: Index = indexText
    ? indexSchema.parse(JSON.parse(indexText))
    : { generation: 0, shards: {} };

  const texts = await store.getMany(listedKeys(index));
  if (texts.includes(null)) throw new Error('Part of the saved data is missing.');
  const saved = new Map(
    Object.entries(index.shards).map(([name, [, pieces]]) => [
      name,
      new SavedJson(texts.splice(0, pieces).join('')),
    ]),
  );
  let stored: Shards = saved;
  const isStored = (name: string, value: unknown) => {
    const held = stored.get(name);
    return held === value || (held instanceof SavedJson && held.gave(value));
  };

  // Includes pieces that a killed app left behind; they go after the next save.
  const keysHeld = new Set(await ownKeys(store));
  let { generation } = index;
  let writesUnderWay = 0;

  /** Calls may overlap if the store keeps their order: each builds only on a write that has ended. */
  async function write(shards: Shards): Promise<void> {
    const next: Index = { generation: ++generation, shards: {} };
    const entries: Entry[] = [];
    for (const [name, value] of shards) {
      const at = index.shards[name];
      if (at && isStored(name, value)) {
        next.shards[name] = at;
        continue;
      }
      const pieces = cut(JSON.stringify(value));
      const keys = pieceKeys(name, (next.shards[name] = [next.generation, pieces.length]));
      keys.forEach((key, piece) => entries.push([key, pieces[piece] ?? '']));
    }
    if (writesUnderWay === 0 && entries.length === 0 && shards.size === stored.size) return;

    for (const [key] of entries) keysHeld.add(key);
    writesUnderWay++;
    try {
      await store.setThen(entries, [INDEX_KEY, JSON.stringify(next)]);
    } finally {
      writesUnderWay--;
    }
    index = next;
    stored = shards;
    if (writesUnderWay === 0) removeUnlisted();
  }

  /** The next save doesn't wait for this, and tries again if it fails. */
  function removeUnlisted() {
    const live = new Set([INDEX_KEY, ...listedKeys(index)]);
    const unlisted = [...keysHeld].filter((key) => !live.has(key));
    for (const key of unlisted) keysHeld.delete(key);
    store.remove(unlisted).catch(() => unlisted.forEach((key) => keysHeld.add(key)));
  }

  return { shards: saved, write };
}

const ownKeys = async (store: KeyValueStore) =>
  (await store.keys()).filter((key) => key.startsWith(PREFIX));

export async function eraseShardFile(store: KeyValueStore): Promise<void> {
  await store.remove(await ownKeys(store));
}
