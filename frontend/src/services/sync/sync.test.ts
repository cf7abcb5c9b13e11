import { configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { saveRoute, unsyncedCount } from '@multistop/core/sync';
import { noReply, RequestFailure } from '@/src/api/failure';
import { pullChanges, pushChanges } from '@/src/api/sync';
import { connectionChanged } from '@/src/store/device';
import { changeReplica } from '@/src/store/replica';
import { rootReducer } from '@/src/store/rootReducer';
import { sessionRefused, signedIn } from '@/src/store/session';
import { chatOpenChanged, retrySync, selectThread, sendMessage } from '@/src/store/sync';
import { memoryServer } from '../../../../core/testing/sync/memoryServer';
import { routeOfHouses } from '../../../../core/testing/sync/samples';
import { startSync } from '.';

jest.mock('@/src/api/sync');
jest.mock('../crashReports', () => ({ reportCrash: jest.fn() }));

const USER = { id: 'driver' };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
let store, stop, server;

const addRoute = () =>
  store.dispatch(changeReplica((replica, now) => saveRoute(replica, routeOfHouses(1), now)));
const unsynced = () => unsyncedCount(store.getState().replica);
const deliveries = () => selectThread(store.getState()).map(({ delivery }) => delivery);

function moveApp(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  server = memoryServer();
  pullChanges.mockImplementation(server.pull);
  pushChanges.mockImplementation(server.push);
  store = configureStore({ reducer: rootReducer });
  store.dispatch(signedIn(USER));
  stop = startSync(store);
  await pass(0);
  pullChanges.mockClear();
  pushChanges.mockClear();
});
afterEach(() => stop());

test('a burst of edits goes in one push', async () => {
  addRoute();
  await pass(100);
  addRoute();
  await pass(1000);
  expect([pushChanges.mock.calls.length, unsynced()]).toEqual([1, 0]);
});

test('failures are retried ever more slowly, even while the driver keeps editing', async () => {
  pullChanges.mockRejectedValue(noReply());
  for (let second = 0; second < 60; second++) {
    addRoute();
    await pass(1000);
  }
  expect(pullChanges.mock.calls.length).toBeGreaterThanOrEqual(5);
  expect(pullChanges.mock.calls.length).toBeLessThanOrEqual(7);

  pullChanges.mockImplementation(server.pull);
  await pass(30_000);
  expect([unsynced(), store.getState().sync.trouble]).toEqual([0, null]);
});

test.each([
  ['signal', connectionChanged(false), connectionChanged(true)],
  ['a session', sessionRefused(), signedIn(USER)],
])(
  'without %s nothing is sent, and with it the queue goes at once',
  async (_name, lose, regain) => {
    store.dispatch(lose);
    store.dispatch(sendMessage('Hello'));
    await pass(120_000);
    expect(pullChanges).not.toHaveBeenCalled();
    expect(deliveries()).toEqual(['queued']);

    store.dispatch(regain);
    await pass(0);
    expect(deliveries()).toEqual(['sent']);
  },
);

test('a server error shows a message as failed, and a retry skips the backoff', async () => {
  pushChanges.mockRejectedValueOnce(new RequestFailure({ status: 500, code: 'server_error' }));
  store.dispatch(sendMessage('Hello'));
  await pass(0);
  expect(deliveries()).toEqual(['failed']);

  store.dispatch(retrySync());
  await pass(0);
  expect(deliveries()).toEqual(['sent']);
});

test('it polls often only while the chat is open', async () => {
  await pass(30_000);
  expect(pullChanges).not.toHaveBeenCalled();
  store.dispatch(chatOpenChanged(true));
  await pass(9500);
  expect(pullChanges).toHaveBeenCalledTimes(4);
});

test('leaving the app sends at once and ends polling, and returning pulls', async () => {
  addRoute();
  moveApp('background');
  await pass(0);
  expect(unsynced()).toBe(0);

  pullChanges.mockClear();
  await pass(600_000);
  expect(pullChanges).not.toHaveBeenCalled();
  moveApp('active');
  expect(pullChanges).toHaveBeenCalledTimes(1);
});
