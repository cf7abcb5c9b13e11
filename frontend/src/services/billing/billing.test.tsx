import { NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { request } from '@/src/api/client';
import { RequestFailure } from '@/src/api/failure';
import { Paywall } from '@/src/components/billing/Paywall';
import { selectStanding } from '@/src/store/billing';
import { rootReducer } from '@/src/store/rootReducer';
import { phoneCleared, signedIn } from '@/src/store/session';
import { startBilling } from '.';

jest.mock('@/src/api/client', () => ({ request: jest.fn(), backendUrl: '' }));
jest.mock('./storeAccount', () => ({ storeAccountName: async () => 'me' }));
jest.useFakeTimers();

const PURCHASE = { id: 'p1', proof: 'proof', accountId: 'ada', progress: 'unfinished' };
const FREE = { accountId: 'ada', store: 'simulated', subscription: null, serverTime: 0 };
const PRO = {
  ...FREE,
  subscription: {
    state: 'active',
    planId: 'monthly',
    expiresAt: 1e9,
    autoRenew: true,
    resumesAt: null,
  },
};
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Buys on the Paywall, from a backend that answers each proof with `verify`. */
async function buyWith(verify) {
  const paid = [];
  const replies = {
    'GET /billing/entitlement': () => FREE,
    'POST /billing/purchases': verify,
    'GET /simulated-store/me/plans': () => ({ plans: [{ id: 'monthly', price: '8,99 €' }] }),
    'GET /simulated-store/me/purchases': () => ({ purchases: paid }),
    'POST /simulated-store/me/purchases': () => (
      paid.push(PURCHASE),
      { status: 'paid', purchase: PURCHASE }
    ),
    'POST /simulated-store/me/finish': () => ({}),
  };
  request.mockImplementation(async (_schema, { method = 'GET', url }) =>
    replies[`${method} ${url}`](),
  );
  const store = configureStore({ reducer: rootReducer });
  store.dispatch(signedIn({ id: 'ada' }));
  const stop = startBilling(store);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Provider store={store}>
        <NavigationContainer>
          <Paywall feature="Territory" />
        </NavigationContainer>
      </Provider>
    </SafeAreaProvider>,
  );
  for (const title of ['Buy for 8,99 € a month', 'Confirm purchase']) {
    await pass(0);
    fireEvent.press(screen.getByText(title));
  }
  await pass(0);
  return { store, paid, stop };
}

test('verification that meets a timeout, a 5xx and a 401 is retried, with no second charge', async () => {
  const statuses = [0, 503, 401];
  const { paid, stop } = await buyWith(() => {
    if (statuses.length === 0) return PRO;
    throw new RequestFailure({ status: statuses.shift(), code: 'trouble', message: '' });
  });
  expect(screen.getByText('Confirming your purchase')).toBeTruthy();
  await pass(15_000);
  expect(screen.getByText('You have Pro')).toBeTruthy();
  expect(paid).toHaveLength(1);
  stop();
}, 60_000);

test('a purchase confirmed after another account has signed in gives that account nothing', async () => {
  let confirm;
  const { store, stop } = await buyWith(() => new Promise((resolve) => (confirm = resolve)));
  await act(async () => {
    store.dispatch(phoneCleared());
    store.dispatch(signedIn({ id: 'bea' }));
    confirm(PRO);
  });
  await pass(0);
  expect(selectStanding(store.getState())).toBe('free');
  stop();
}, 60_000);
