import { act, fireEvent, render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { keepTokens } from '@/src/api/tokens';

import { App } from './App';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@/src/components/map/RouteMap', () => ({ RouteMap: () => null }));
jest.mock('@/src/api/client', () => ({
  ...jest.requireActual('@/src/api/client'),
  request: () => Promise.reject(jest.requireActual('@/src/api/failure').noReply()),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void keychain.set(key, text),
  };
});

const signInAs = (n) =>
  keepTokens({
    token: 'token',
    refreshToken: 'refresh',
    user: {
      id: `00000000-0000-4000-8000-00000000000${n}`,
      email: 'driver@example.com',
      plan: 'free',
      proExpiresAt: null,
      createdAt: '2027-01-01T00:00:00Z',
    },
  });

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(600);
}
async function pick(field, coordinates) {
  fireEvent.changeText(screen.getByLabelText(field), coordinates);
  await tap(coordinates);
}

it('plans and drives a route with no backend, and reopens on the current stop', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T08:00Z') });
  await signInAs(1);

  render(<App />);
  await wait(600);
  await tap('New');
  await tap('Save');
  await tap(/Set a start/);
  await pick('Address', '51.50000, -0.10000');
  await pick('Add a stop', '51.52000, -0.10000');
  await pick('Add a stop', '51.51000, -0.10000');
  expect(screen.getAllByTestId('stop-row')[0]).toHaveTextContent(/51.51000.*08:03.*estimated/);

  await tap('Start');
  await tap('Done');
  render(<App />);
  await wait(600);
  await wait(600);
  expect(screen.getByTestId('current-stop')).toHaveTextContent(/51.52000/);
  await tap('Done');
  expect(screen.getByText('Route completed')).toBeOnTheScreen();

  // As if killed between saving another account's tokens and clearing the phone.
  await signInAs(2);
  render(<App />);
  await wait(600);
  await wait(600);
  expect(screen.getByText('Create your first route')).toBeOnTheScreen();
});
