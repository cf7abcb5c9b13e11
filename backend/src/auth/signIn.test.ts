import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@multistop/core/model';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';
import { createCodeDesk } from './codeDesk';
import { sweepExpired } from './sweeper';

const backend = await startTestApp();
afterAll(backend.close);

const ask = (email, via = backend) => via.visitor.post('/auth/code', { email });
const verify = (email, code) => backend.visitor.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const statuses = async (replies) => (await Promise.all(replies)).map((each) => each.statusCode);

async function mailedCode() {
  const email = `${randomUUID()}@example.com`;
  await ask(email);
  return { email, code: backend.lastCode(email) };
}

test('a mailed code opens a free account, however the address and the code are typed', async () => {
  await ask('  Courier@Example.com ');
  const code = backend.lastCode('courier@example.com');
  const reply = await verify('COURIER@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  const { user } = sessionSchema.parse(reply.json());
  expect(user).toMatchObject({ email: 'courier@example.com', plan: 'free', proExpiresAt: null });
  expect((await backend.signIn('courier@example.com')).user.id).toBe(user.id);
});

test('asking for a code does not tell whether the account exists', async () => {
  const { user } = await backend.signIn();
  const [known, unknown] = [await ask(user.email), await ask('nobody@example.com')];
  expect([known.statusCode, known.body]).toEqual([200, unknown.body]);
  expect(unknown.statusCode).toBe(200);
});

test.each(['', 'courier', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is refused, naming the field',
  async (email) => {
    const body = (await ask(email)).json();
    expect(body).toMatchObject({ status: 400, code: 'invalid_request' });
    expect(body.fields.email).toMatch(/e-mail address/);
  },
);

test('a code works once, even when sent several times at once', async () => {
  const { email, code } = await mailedCode();
  const results = await statuses([verify(email, code), verify(email, code), verify(email, code)]);
  expect(results.sort()).toEqual([200, 401, 401]);
  expect((await verify(email, code)).json().code).toBe('code_expired');
});

test('a code survives four wrong tries', async () => {
  const { email, code } = await mailedCode();
  for (let tries = 0; tries < 4; tries++) {
    expect((await verify(email, otherThan(code))).json().code).toBe('wrong_code');
  }
  expect((await verify(email, code)).statusCode).toBe(200);
});

test('a code dies after five wrong tries, and a new one works', async () => {
  const { email, code } = await mailedCode();
  await statuses(Array.from({ length: 5 }, () => verify(email, otherThan(code))));
  expect((await verify(email, code)).json().code).toBe('code_expired');
  await ask(email);
  expect((await verify(email, backend.lastCode(email))).statusCode).toBe(200);
});

test('a code expires after ten minutes and is then swept away', async () => {
  const { email, code } = await mailedCode();
  await backend.db.execute(sql`UPDATE mailed_codes SET expires_at = expires_at - interval '601 s'`);
  expect((await verify(email, code)).json().code).toBe('code_expired');

  const fresh = await mailedCode();
  await sweepExpired(backend.db);
  expect((await backend.db.execute(sql`SELECT id FROM mailed_codes`)).rows).toHaveLength(1);
  expect((await verify(fresh.email, fresh.code)).statusCode).toBe(200);
});

test('a new code replaces the one before, and fits no other address', async () => {
  const { email, code: first } = await mailedCode();
  do await ask(email);
  while (backend.lastCode(email) === first);
  expect((await verify('other@example.com', backend.lastCode(email))).statusCode).toBe(401);
  expect((await verify(email, first)).statusCode).toBe(401);
  expect((await verify(email, backend.lastCode(email))).statusCode).toBe(200);
});

test("a driver's code does not sign in an agent", async () => {
  let code;
  const desk = createCodeDesk(backend.db, { sendCode: async (_, sent) => (code = sent) }, 'secret');
  await desk.send('driver', 'both@example.com');
  await expect(desk.redeem('agent', 'both@example.com', code)).rejects.toThrow(/no longer works/);
  await expect(desk.redeem('driver', 'both@example.com', code)).resolves.toBeUndefined();
});

test('an address gets ten codes in a row, counted across two backends, then must wait', async () => {
  const second = await startTestApp({ db: backend.db });
  const email = 'impatient@example.com';
  const asks = Array.from({ length: 14 }, (_, index) => ask(email, index % 2 ? second : backend));
  expect((await statuses(asks)).filter((status) => status === 200)).toHaveLength(10);

  const refused = await ask(email, second);
  expect(refused.json()).toMatchObject({ status: 429, message: expect.stringMatching(/15 min/) });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(800);
  expect((await ask('patient@example.com')).statusCode).toBe(200);

  await backend.db.execute(sql`UPDATE rate_limits SET resets_at = resets_at - interval '15 min'`);
  expect((await ask(email)).statusCode).toBe(200);
  await second.close();
});
