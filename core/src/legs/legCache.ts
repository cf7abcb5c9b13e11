import { weightOf, type Block } from './block';
import type { Clock } from './clock';
import { openLane } from './lane';
import { indexBlocks } from './legIndex';
import {
  listPieces,
  readPiece,
  removePieces,
  writePiece,
  type Piece,
  type TextStore,
} from './pieces';

/** In characters of JSON. A piece is small enough to write within a frame. */
const PIECE_WEIGHT = 48_000;
export const CACHE_WEIGHT = 4_000_000;
/** Trimming rebuilds the index, so each trim makes room for a while. */
const TRIMMED_SHARE = 0.85;
const SAVE_DELAY_MS = 500;

const weightOfPiece = (piece: Piece) => piece.blocks.reduce((sum, b) => sum + weightOf(b), 0);

/**
 * Fetched legs, in memory and on the phone. When full it forgets the oldest. Storage that fails
 * only costs a fetch later, so no failure of it is passed on.
 */
export function openLegCache(store: TextStore, clock: Clock, capacity = CACHE_WEIGHT) {
  let pieces: Piece[] = [];
  let weight = 0;
  let index = indexBlocks([]);
  let lastId = 0;
  let cancelSave: (() => void) | undefined;
  const unsaved = new Set<Piece>();
  const storageLane = openLane();
  const inStorage = (task: () => Promise<void>) => storageLane(task).catch(() => {});

  function trim() {
    if (weight <= capacity) return;
    const forgotten: number[] = [];
    while (weight > capacity * TRIMMED_SHARE && pieces.length > 1) {
      const oldest = pieces.shift()!;
      weight -= weightOfPiece(oldest);
      unsaved.delete(oldest);
      forgotten.push(oldest.id);
    }
    index = indexBlocks(pieces.flatMap((piece) => piece.blocks));
    void inStorage(() => removePieces(store, forgotten));
  }

  function save() {
    cancelSave?.();
    cancelSave = undefined;
    return inStorage(async () => {
      for (const piece of unsaved) {
        unsaved.delete(piece);
        await writePiece(store, piece);
      }
    });
  }

  function forget() {
    pieces = [];
    weight = 0;
    index = indexBlocks([]);
    unsaved.clear();
  }

  return {
    index: () => index,
    save,

    /** Reads what was saved. Add nothing until it resolves. */
    load() {
      forget();
      const loading = pieces;
      return inStorage(async () => {
        for (const id of await listPieces(store)) {
          lastId = id;
          const piece = await readPiece(store, id);
          if (pieces !== loading) return;
          if (piece) {
            pieces.push(piece);
            weight += weightOfPiece(piece);
            piece.blocks.forEach(index.add);
          } else await removePieces(store, [id]);
        }
        trim();
      });
    },

    add(block: Block) {
      let piece = pieces[pieces.length - 1];
      if (!piece || weightOfPiece(piece) + weightOf(block) > PIECE_WEIGHT) {
        piece = { id: ++lastId, blocks: [] };
        pieces.push(piece);
      }
      piece.blocks.push(block);
      weight += weightOf(block);
      index.add(block);
      unsaved.add(piece);
      trim();
      cancelSave ??= clock.after(SAVE_DELAY_MS, save);
    },

    clear() {
      forget();
      return inStorage(async () => removePieces(store, await listPieces(store)));
    },
  };
}
