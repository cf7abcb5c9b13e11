import { sessionSchema, type Session } from '@multistop/core/model';
import { secrets } from '@/src/services/storage/secrets';

const KEY = 'tokens';

/** Kept with the user whom they belong to, in one write. */
export type Tokens = Session;

let current: Tokens | null = null;

export const currentTokens = () => current;

export async function loadTokens(): Promise<void> {
  const text = await secrets.get(KEY);
  current = text ? sessionSchema.parse(JSON.parse(text)) : null;
}

export function keepTokens(tokens: Tokens): Promise<void> {
  current = tokens;
  return secrets.set(KEY, JSON.stringify(tokens));
}

export function dropTokens(): Promise<void> {
  current = null;
  return secrets.remove(KEY);
}
