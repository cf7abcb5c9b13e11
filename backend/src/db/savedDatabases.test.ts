import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SimulatedPhone } from '../../testing/simulatedPhone';
import { startTestApp } from '../../testing/testApp';
import { dropEverything, openTestDatabase } from '../../testing/testDatabase';
import { migrate, runScript } from './migrate';

// Each was written by a released version (testing/saveDatabase.ts), and is never edited.
const FIXTURES = new URL('fixtures/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FIXTURES), 'utf8');
const versions = readdirSync(FIXTURES).flatMap((name) => name.match(/.+(?=\.sql$)/) ?? []);

test.each(versions)('a database written by %s opens with nothing lost', async (version) => {
  const { savedAt, refreshToken, user, held } = JSON.parse(read(`${version}.json`));
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await dropEverything(db);
  await runScript(db, read(`${version}.sql`));

  await migrate(db);

  // Back to the day it was saved, for the backend's clock; the database's can't be turned back.
  vi.useFakeTimers({ toFake: ['Date'], now: savedAt });
  onTestFinished(() => void vi.useRealTimers());
  await runScript(db, "UPDATE sessions SET expires_at = now() + interval '1 day'");
  const backend = await startTestApp({ db, mode: 'production' });
  onTestFinished(backend.close);

  const session = (await backend.visitor.post('/auth/refresh', { refreshToken })).json();
  expect(session.user).toMatchObject({ id: user.id, email: user.email, plan: 'pro' });
  const phone = new SimulatedPhone(session.token);
  const { subscription } = await phone.ask(backend, '/billing/entitlement');
  expect(subscription).toMatchObject({ state: 'active', planId: 'yearly' });
  await phone.sync(backend);
  expect(phone.replica).toMatchObject(held);

  phone.finishNextStop(Object.keys(held.routes)[0]);
  await phone.sync(backend);
  const otherPhone = new SimulatedPhone((await backend.signIn(user.email)).token);
  await otherPhone.sync(backend);
  expect(otherPhone.replica.routes).toEqual(phone.replica.routes);
});
