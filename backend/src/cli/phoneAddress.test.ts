import { expect, test } from 'vitest';
import { addressForPhone } from './phoneAddress';

const ipv4 = (address, internal = false) => ({ address, family: 'IPv4', internal });
const unreachable = {
  lo: [ipv4('127.0.0.1', true)],
  docker0: [ipv4('198.51.100.1')],
  utun3: [ipv4('203.0.113.9')],
};

test("the phone is given the Wi-Fi's address, not a container's or a tunnel's", () => {
  const wifi = [{ address: '2001:db8::1', family: 'IPv6', internal: false }, ipv4('192.0.2.7')];
  expect(addressForPhone({ ...unreachable, en0: wifi })).toBe('192.0.2.7');
});

test('with no network, the message says what to do', () => {
  expect(() => addressForPhone(unreachable)).toThrow(/Wi-Fi.*HOST/);
});
