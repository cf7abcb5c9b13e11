import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import pLimit from 'p-limit';
import { newLedger, type Ledger } from './ledger';
import { createSimulator, type SimulatorParts } from './simulator';

export { simulatorRoutes } from './routes';

/** The ledger lives in `file`, apart from the backend's database as a real store's does. */
export async function openSimulator({
  file,
  post,
}: {
  file?: string;
  post: SimulatorParts['post'];
}) {
  const ledger: Ledger =
    file && existsSync(file) ? JSON.parse(await readFile(file, 'utf8')) : newLedger();

  async function write(path: string) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(`${path}.new`, JSON.stringify(ledger), { mode: 0o600 });
    await rename(`${path}.new`, path);
  }

  const oneAtATime = pLimit(1);
  const save = async () => (file ? oneAtATime(write, file) : undefined);
  return createSimulator({ ledger, now: () => Date.now(), save, post });
}
