import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, the backend listens on loopback only and has no support agents', () => {
  expect(readSettings('local', { PORT: '', HOST: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    SUPPORT_AGENTS: [],
    TRUSTED_PROXIES: [],
  });
});

test('production names each missing setting, and only those', () => {
  const problem = () => readSettings('production', { SMTP_URL: 'smtp://127.0.0.1:2525' });
  expect(problem).toThrow(/^DATABASE_URL is not set.*\nJWT_SECRET is not set.*$/);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['JWT_SECRET', 'hunter2'],
  ['SMTP_URL', 'hunter2.example.com'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/app'],
  ['SUPPORT_AGENTS', 'agent@example.com, hunter2'],
  ['TRUSTED_PROXIES', '127.0.0.1, hunter2.example.com'],
])('a bad %s is named without being repeated', (name, value) => {
  expect(() => readSettings('local', { [name]: value })).toThrow(
    new RegExp(`^${name}: (?!.*hunter2)`),
  );
});

test('a list of agents is read as people type it', () => {
  const { SUPPORT_AGENTS } = readSettings('local', {
    SUPPORT_AGENTS: 'A@example.com, b@example.com;',
  });
  expect(SUPPORT_AGENTS).toEqual(['a@example.com', 'b@example.com']);
});

test('a proxy is named by its address or its range', () => {
  const proxies = ['127.0.0.1', '::1', '192.0.2.0/24', '2001:db8::/32'];
  const { TRUSTED_PROXIES } = readSettings('local', { TRUSTED_PROXIES: proxies.join(', ') });
  expect(TRUSTED_PROXIES).toEqual(proxies);
});

test('a database can be named by its socket', () => {
  const DATABASE_URL = 'postgres:///multistop?host=/var/run/postgresql';
  expect(readSettings('local', { DATABASE_URL })).toMatchObject({ DATABASE_URL });
});
