import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';
import { onSessionEnded, request } from './client';
import { currentTokens, keepTokens, loadTokens } from './tokens';

const mockServer = jest.fn();
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  return {
    ...axios,
    create: (config) => axios.create({ ...config, adapter: (call) => mockServer(call) }),
  };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void keychain.set(key, text),
  };
});

const jwt = (name) => `x.${Buffer.from(JSON.stringify({ name })).toString('base64url')}.x`;
const user = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'driver@example.com',
  plan: 'free',
  proExpiresAt: null,
  createdAt: '2027-01-01T00:00:00Z',
};
const fail = (status, data) => Promise.reject(new AxiosError('', '', {}, {}, { status, data }));
const refuse = (status, code) => fail(status, { status, code, message: code });
const timeOut = () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'));
const renew = async () => ({ data: { token: jwt('new'), refreshToken: 'r', user } });

function serve(refresh) {
  mockServer.mockImplementation(async ({ url, headers }) => {
    if (url === '/auth/refresh') return refresh();
    return headers.Authorization === `Bearer ${jwt('new')}`
      ? { data: 'ok' }
      : refuse(401, 'unauthorized');
  });
}
const call = () => request(z.string(), { url: '/places' });

const ended = jest.fn();
beforeEach(async () => {
  jest.clearAllMocks();
  onSessionEnded(ended);
  await keepTokens({ token: jwt('old'), refreshToken: 'r' });
});

it('shares one refresh between calls that meet a 401, and keeps the token in the keychain', async () => {
  const refresh = jest.fn(renew);
  serve(refresh);
  expect(await Promise.all([call(), call(), call()])).toEqual(['ok', 'ok', 'ok']);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(await SecureStore.getItemAsync('tokens')).toContain(jwt('new'));
  await loadTokens();
  expect(currentTokens().token).toBe(jwt('new'));
});

it('ends the session when the refresh is refused', async () => {
  serve(() => refuse(401, 'session_ended'));
  await expect(call()).rejects.toMatchObject({ status: 401 });
  expect(ended).toHaveBeenCalled();
});

it.each([
  ['times out', timeOut],
  ['meets a 503', () => refuse(503, 'unavailable')],
  ["meets a Wi-Fi portal's 401", () => fail(401, '<html>')],
])(
  'stays signed in when the refresh %s, and tries again with the next call',
  async (_n, refresh) => {
    serve(refresh);
    await expect(call()).rejects.toThrow();
    expect(ended).not.toHaveBeenCalled();
    serve(renew);
    expect(await call()).toBe('ok');
  },
);

it('drops a reply that arrives after another account signed in', async () => {
  mockServer.mockImplementation(async () => {
    await keepTokens({ token: jwt('other'), refreshToken: 'other' });
    return { data: 'ok' };
  });
  await expect(call()).rejects.toMatchObject({ status: 0 });
});
