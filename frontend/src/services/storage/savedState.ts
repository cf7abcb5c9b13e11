import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';
import type { KeyValueStore } from './KeyValueStore';
import { onPageClosing } from './pageClosing';
import { openShardFile, type Shards } from './shardFile';
import { fromShards, toShards, type Tree } from './stateShards';

/** To change what is stored, raise this and add the step from the version before to MIGRATIONS. */
export const STORE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const RETRY_MS = 3000;

export class NewerStoreError extends Error {}

/** What redux-persist reads from and writes to. It rejects if the saved state can't be read whole. */
export async function openSavedState(store: KeyValueStore, onSave: (failed: boolean) => void) {
  const file = await openShardFile(store);
  const saved = file.shards.size > 0 ? (fromShards(file.shards) as PersistedState) : undefined;
  if (saved && saved._persist.version > STORE_VERSION) throw new NewerStoreError();
  const state = await createMigrate(MIGRATIONS)(saved, STORE_VERSION);

  let latest: Shards = file.shards;
  let unsaved = false;
  let writing = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeLatest() {
    if (!unsaved) return;
    unsaved = false;
    clearTimeout(retry);
    try {
      await file.write(latest);
      onSave(false);
    } catch {
      unsaved = true;
      retry = setTimeout(enqueue, RETRY_MS);
      onSave(true);
    }
  }
  const enqueue = () => (writing = writing.then(writeLatest));
  // A closing page never hears that the write before has ended, so it can't wait its turn.
  onPageClosing(() => {
    writing = Promise.all([writing, writeLatest()]).then(() => {});
  });

  return {
    state,
    save(tree: Tree): Promise<void> {
      latest = toShards(tree);
      unsaved = true;
      return enqueue();
    },
  };
}
