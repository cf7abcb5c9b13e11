import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Local mode keeps its secret beside its database, so that a restart signs nobody out. */
export async function keptSecret(dataDir: string): Promise<string> {
  const file = join(dataDir, 'jwt-secret');
  const kept = await readFile(file, 'utf8').catch(() => '');
  if (kept) return kept;
  const secret = newSecret();
  await writeFile(file, secret, { mode: 0o600 });
  return secret;
}
