import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';
import type { KeyValueStore } from './KeyValueStore';
import { openShardFile, type Shards } from './shardFile';

/** To change what is stored, raise this and add the step from the version before to MIGRATIONS. */
export const STORE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const RETRY_MS = 3000;

type Tree = Record<string, unknown>;

/** Tables that are stored an entry at a time, so that a tap rewrites one route and not all. */
const SPLIT = new Set([
  'replica',
  'replica/routes',
  'replica/outbox',
  'replica/waiting',
  'replica/importJobs',
]);
const EMPTY_TABLE = {};

const isRoute = (name: string) => /^replica\/routes\/[^/]+$/.test(name);

/** A route's stops are most of it and a Done doesn't change them, so they are stored apart. */
const withoutStops = new WeakMap<Tree, Tree>();

function toShards(tree: Tree, prefix = '', shards: Shards = new Map()): Shards {
  for (const [key, value] of Object.entries(tree)) {
    const name = prefix + key;
    const branch = value as Tree;
    if (SPLIT.has(name)) toShards(branch, `${name}/`, shards.set(name, EMPTY_TABLE));
    else if (isRoute(name)) {
      if (!withoutStops.has(branch)) withoutStops.set(branch, { ...branch, stops: EMPTY_TABLE });
      shards.set(name, withoutStops.get(branch)).set(`${name}/stops`, branch.stops);
    } else shards.set(name, value);
  }
  return shards;
}

/** A table's shard precedes those of its entries. */
function fromShards(shards: Shards): Tree {
  const root: Tree = {};
  for (const [name, value] of shards) {
    const path = name.split('/');
    const key = path.pop() ?? name;
    const table = path.reduce((tree, step) => tree[step] as Tree, root);
    if (SPLIT.has(name)) table[key] = {};
    else if (isRoute(name)) withoutStops.set((table[key] = { ...(value as Tree) }), value as Tree);
    else table[key] = value;
  }
  return root;
}

export class NewerStoreError extends Error {}

/** What redux-persist reads from and writes to. It rejects if the saved state can't be read whole. */
export async function openSavedState(store: KeyValueStore, onSave: (failed: boolean) => void) {
  const file = await openShardFile(store);
  const saved = file.shards.size > 0 ? (fromShards(file.shards) as PersistedState) : undefined;
  if (saved && saved._persist.version > STORE_VERSION) throw new NewerStoreError();
  const state = await createMigrate(MIGRATIONS)(saved, STORE_VERSION);

  let unsaved: Shards | null = null;
  let writing = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeLatest() {
    const shards = unsaved;
    if (!shards) return;
    unsaved = null;
    clearTimeout(retry);
    try {
      await file.write(shards);
      onSave(false);
    } catch {
      unsaved ??= shards;
      retry = setTimeout(enqueue, RETRY_MS);
      onSave(true);
    }
  }
  const enqueue = () => (writing = writing.then(writeLatest));

  return {
    state,
    save(tree: Tree): Promise<void> {
      unsaved = toShards(tree);
      return enqueue();
    },
  };
}
