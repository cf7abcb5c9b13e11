import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';

const AGENT = 'agent@example.com';
const backend = await startTestApp({ env: { SUPPORT_AGENTS: AGENT } });
afterAll(backend.close);

function browser({ app } = backend, cookies = {}, extraHeaders = {}) {
  const headers = { accept: 'text/html', ...extraHeaders };
  return {
    get: (url) => app.inject({ url, cookies, headers }),
    submit: (url, form) =>
      app.inject({
        method: 'POST',
        url,
        cookies,
        headers: { ...headers, 'content-type': 'application/x-www-form-urlencoded' },
        payload: new URLSearchParams(form).toString(),
      }),
  };
}

await browser().submit('/support/code', { email: 'Agent@Example.com' });
const signedIn = await browser().submit('/support/sign-in', {
  email: AGENT,
  code: backend.lastCode(AGENT),
});
const cookies = { [signedIn.cookies[0].name]: signedIn.cookies[0].value };
const agent = browser(backend, cookies);

const messageRecord = (body) => ({
  kind: 'message',
  data: { id: randomUUID(), body, fromAgent: false, sentAt: 1, updatedAt: 1 },
});

async function driverWhoWrote(body) {
  const driver = await backend.signIn();
  await driver.post('/sync', { records: [messageRecord(body)] });
  const messages = async () => (await driver.get('/sync')).json().records.map(({ data }) => data);
  return { ...driver, messages, thread: `/support/threads/${driver.user.id}` };
}

test('a reply reaches that driver alone, once, and the thread drops below those waiting', async () => {
  const waiting = await driverWhoWrote('Still waiting');
  const driver = await driverWhoWrote('How do I lock a route?');
  expect((await agent.get(driver.thread)).body).toContain('How do I lock a route?');

  const form = { id: randomUUID(), body: 'Tap Lock.\r\nThat is all.' };
  expect((await agent.submit(driver.thread, form)).statusCode).toBe(303);
  await agent.submit(driver.thread, form);

  expect(await driver.messages()).toMatchObject([
    { fromAgent: false },
    { fromAgent: true, body: 'Tap Lock.\nThat is all.' },
  ]);
  expect(await waiting.messages()).toHaveLength(1);
  expect((await agent.get('/support')).body).toMatch(
    RegExp(`${waiting.user.email}.*Awaits a reply.*${driver.user.email}.*Answered`, 's'),
  );
});

test('a very long thread comes in pages, the latest first, with no message left out', async () => {
  const driver = await driverWhoWrote('Note 0.');
  const notes = Array.from({ length: 251 }, (_, n) => `Note ${n}.`);
  await driver.post('/sync', { records: notes.slice(1).map(messageRecord) });
  const [latest, earlier] = [
    (await agent.get(driver.thread)).body,
    (await agent.get(`${driver.thread}?page=2`)).body,
  ];
  expect(latest.match(/Note \d+\./g)).toEqual(notes.slice(-200));
  expect(latest).toContain(`href="${driver.thread}?page=2"`);
  expect(earlier.match(/Note \d+\./g)).toEqual(notes.slice(0, -200));
  expect(earlier).not.toContain('?page=3');
});

test('markup in a message stays text, and a refused reply is kept in the form', async () => {
  const driver = await driverWhoWrote('<b>bold</b> & "quoted"');
  const body = `</textarea>${'x'.repeat(2000)}`;
  const page = await agent.submit(driver.thread, { id: randomUUID(), body });
  expect(page.statusCode).toBe(400);
  expect(page.body).toContain('&lt;b&gt;bold&lt;/b&gt; &amp; &quot;quoted&quot;');
  expect(page.body).toContain('Keep it to 2,000 characters.');
  expect(page.body).toContain(`&lt;/textarea&gt;${'x'.repeat(2000)}`);
});

test('an address that is not configured gets the same page and no code', async () => {
  const email = 'stranger@example.com';
  expect((await browser().submit('/support/code', { email })).body).toContain('on its way');
  expect(backend.lastCode(email)).toBeUndefined();
});

test("a driver's code does not open the console, even for an agent's address", async () => {
  await backend.visitor.post('/auth/code', { email: AGENT });
  const form = { email: AGENT, code: backend.lastCode(AGENT) };
  const reply = await browser().submit('/support/sign-in', form);
  expect([reply.statusCode, reply.cookies]).toEqual([401, []]);
});

test("a driver's token opens no thread, and an agent's cookie no account", async () => {
  const driver = await driverWhoWrote('Private');
  const intruder = browser(backend, { support_agent: driver.token }, driver.headers);
  expect((await intruder.get('/support')).body).not.toContain(driver.user.email);
  expect((await intruder.get(driver.thread)).statusCode).toBe(401);
  expect((await intruder.submit(driver.thread, { id: randomUUID(), body: 'Hi' })).statusCode).toBe(
    401,
  );

  const headers = { authorization: `Bearer ${cookies.support_agent}` };
  expect((await backend.app.inject({ url: '/sync', headers })).statusCode).toBe(401);
});

test('a form on another site cannot reply, and a driver who never wrote has no thread', async () => {
  const driver = await driverWhoWrote('Hello');
  const form = { id: randomUUID(), body: 'Hi' };
  const elsewhere = browser(backend, cookies, { 'sec-fetch-site': 'same-site' });
  expect((await elsewhere.submit(driver.thread, form)).statusCode).toBe(403);
  expect(signedIn.cookies[0]).toMatchObject({ httpOnly: true, sameSite: 'Strict' });

  const { user } = await backend.signIn();
  expect((await agent.submit(`/support/threads/${user.id}`, form)).statusCode).toBe(404);
});

test.each([
  ['an agent taken off the list is signed out', { SUPPORT_AGENTS: 'new@example.com' }, 401],
  ['with no agent named the console is closed', {}, 404],
])('%s', async (_name, env, status) => {
  const driver = await driverWhoWrote('Hello');
  const reconfigured = await startTestApp({ db: backend.db, env });
  expect((await browser(reconfigured, cookies).get(driver.thread)).statusCode).toBe(status);
  await reconfigured.close();
});
