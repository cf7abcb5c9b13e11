import { afterAll, expect, test } from 'vitest';
import { startMailbox } from '../../testing/mailbox';
import { startTestApp } from '../../testing/testApp';
import { smtpMailer } from './mailer';

const mailbox = await startMailbox();
const backend = await startTestApp({ mailer: smtpMailer(mailbox.url, 'Depot <hi@example.com>') });
afterAll(() => Promise.all([backend.close(), mailbox.stop()]));

const ask = (email) => backend.visitor.post('/auth/code', { email });
const verify = (email) =>
  backend.visitor.post('/auth/verify', { email, code: mailbox.lastCode(email) });

test('the code arrives over SMTP, for that address alone, and signs the driver in', async () => {
  await ask("o'neil+van@example.com");
  const { to, raw } = mailbox.messages.at(-1);
  expect(to).toEqual(["o'neil+van@example.com"]);
  expect(raw).toMatch(/^From: Depot <hi@example.com>/m);
  expect(raw).toMatch(/^Subject: \d{6} is your Multistop sign-in code/m);
  expect((await verify(to[0])).statusCode).toBe(200);
});

test('a stopped mail server is reported, voids no code, locks nobody out and recovers', async () => {
  await ask('early@example.com');
  await mailbox.stop();
  for (let tries = 0; tries < 12; tries++) {
    expect((await ask('early@example.com')).json()).toMatchObject({
      status: 503,
      code: 'mail_failed',
      message: expect.stringContaining('try again'),
    });
  }
  expect((await verify('early@example.com')).statusCode).toBe(200);
  expect(backend.logs.join()).toContain('ESOCKET');
  expect(backend.logs.join()).not.toContain('early@');

  await mailbox.restart();
  expect((await ask('early@example.com')).statusCode).toBe(200);
  expect((await verify('early@example.com')).statusCode).toBe(200);
});
