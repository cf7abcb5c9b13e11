import NetInfo from '@react-native-community/netinfo';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { claimStorage } from '../storage/exclusiveUse';
import { watchConnection } from './connection';
import { dialableNumber, draftText, navigateTo } from './handOff';
import { showDaysLater, showDistance, showWindow } from './locale';
import { locateDriver } from './location';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 40.7, longitude: -73.75 } }),
}));

it("hands a stop's coordinates to the phone's navigation app", () => {
  navigateTo({ lat: 40.7, lon: -1e-7 });
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=40.700000,-0.000000&dirflg=d',
      android: 'geo:40.700000,-0.000000?q=40.700000,-0.000000',
    }),
  );
});

it('keeps the words of a text out of its link', () => {
  draftText('555', 'At 9&cc=1');
  const separator = Platform.select({ ios: '&', android: '?' });
  expect(openURL).toHaveBeenLastCalledWith(`sms:555${separator}body=At%209%26cc%3D1`);
});

it.each([
  ['(718) 555-0100 ext. 12', '7185550100'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['555-0100?body=x', '5550100'],
  ['ask at desk', null],
  ['555-0142 / 555-0199', '5550142'],
  ['+49 33203 / 123456', '+4933203123456'],
  ['030/1234567', '0301234567'],
])('dials "%s" as %s', (typed, number) => expect(dialableNumber(typed)).toBe(number));

it('gives the location when allowed, and asks for an address when denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await locateDriver()).toMatchObject({ place: { lat: 40.7, lon: -73.75 } });
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await locateDriver()).toEqual({ problem: expect.stringContaining('Type the address') });
});

it('counts an unknown connection as online, and probes no third party', () => {
  const seen = [];
  watchConnection((online) => seen.push(online));
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) listener({ isConnected });
  expect(seen).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('never has to hand its storage over', async () => {
  const handOver = jest.fn();
  await claimStorage(handOver);
  expect(handOver).not.toHaveBeenCalled();
});

it("shows times and distances in the phone's way", () => {
  expect(showWindow({ windowStart: 1425, windowEnd: 1470 })).toBe('23:45 – 00:30 +1 day');
  expect(showDistance(12_340)).toBe('12.3 km');
});

it.each([
  ['2027-03-27T23:59:00Z', ''],
  ['2027-03-27T23:59:01Z', '+1 day'],
  ['2027-03-28T22:30:00Z', '+1 day'],
  ['2027-03-28T23:00:00Z', '+2 days'],
])('counts the days to %s across a clock change', (time, days) => {
  const route = { date: '2027-03-27', timeZone: 'Europe/London' };
  jest.useFakeTimers({ now: new Date('2027-03-27T20:00Z') });
  expect(showDaysLater(Date.parse(time), route)).toBe(days);
  jest.setSystemTime(Date.parse(time) + 59_000);
  expect(showDaysLater(Date.parse(time), route)).toBe('');
});
