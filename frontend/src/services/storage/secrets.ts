import { keyValue } from './keyValue';

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A browser has no keychain; its storage is private to the origin. */
export const secrets: Secrets = {
  get: keyValue.get,
  set: keyValue.set,
  remove: (key) => keyValue.remove([key]),
};
