export type Entry = [key: string, text: string];

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, text: string): Promise<void>;
  /** Writes `entries`, and `last` only once they are all stored. */
  setThen(entries: Entry[], last: Entry): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}
