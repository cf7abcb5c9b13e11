// Writes a small database as this version makes it, for every later version to open.
// Run it once per release: npx tsx backend/testing/saveDatabase.ts
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { queueMessage, saveTerritory } from '@multistop/core/sync';
import manifest from '../../package.json';
import { openPostgres } from '../src/db/postgres';
import { startPostgresCluster } from './postgresCluster';
import { SimulatedPhone } from './simulatedPhone';
import { startTestApp } from './testApp';

const cluster = await startPostgresCluster();
const { db, close } = await openPostgres(cluster.url);
const backend = await startTestApp({ db });
const { token, refreshToken, user, post } = await backend.signIn('courier@example.com');

const checkout = { planId: 'yearly', accountId: user.id, replaces: null };
const { purchase } = (await post('/simulated-store/van/purchases', checkout)).json();
await post('/billing/purchases', { proof: purchase.proof });

const phone = new SimulatedPhone(token);
const routeId = phone.planRoute('Tuesday flowers', [
  { address: '1 High Street', lat: 1, lon: 1.001, notes: "Ring twice; it's “Zoë”" },
  { address: '2 Mill Road', lat: 1, lon: 1.002, windowStart: 540, windowEnd: 600 },
  { address: '3 Park Avenue', lat: 1, lon: 1.003, customerPhone: '555 0100' },
]);
phone.finishNextStop(routeId);
const polygon = [0, 1, 2].map((corner): [number, number] => [corner, corner % 2]);
const territory = { id: randomUUID(), name: 'North', polygon, updatedAt: 0 };
phone.replica = saveTerritory(phone.replica, territory, Date.now());
phone.replica = queueMessage(phone.replica, { id: randomUUID(), body: 'Hello' }, Date.now());
await phone.sync(backend);

const dump = execFileSync('pg_dump', ['--inserts', '-O', '-x', cluster.url]);
const forPsql = /^(--|\\|SET |SELECT pg_catalog\.set_config|$)/;
const statements = String(dump)
  .split('\n')
  .filter((line) => !forPsql.test(line));
const { routes, territories, messages } = phone.replica;
const facts = { savedAt: Date.now(), refreshToken, user, held: { routes, territories, messages } };

const base = new URL(`../src/db/fixtures/${manifest.version}`, import.meta.url).pathname;
await writeFile(`${base}.sql`, `${statements.join('\n')}\n`);
await writeFile(`${base}.json`, `${JSON.stringify(facts, null, 2)}\n`);
await backend.close().then(close).then(cluster.remove);
