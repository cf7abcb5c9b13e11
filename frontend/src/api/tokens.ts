import { sessionSchema } from '@multistop/core/model';
import type { z } from 'zod';
import { secrets } from '@/src/services/storage/secrets';

const KEY = 'tokens';
const tokensSchema = sessionSchema.pick({ token: true, refreshToken: true });
export type Tokens = z.infer<typeof tokensSchema>;

let current: Tokens | null = null;

export const currentTokens = () => current;

export async function loadTokens(): Promise<void> {
  const text = await secrets.get(KEY);
  current = text ? tokensSchema.parse(JSON.parse(text)) : null;
}

export function keepTokens({ token, refreshToken }: Tokens): Promise<void> {
  current = { token, refreshToken };
  return secrets.set(KEY, JSON.stringify(current));
}

export function dropTokens(): Promise<void> {
  current = null;
  return secrets.remove(KEY);
}
