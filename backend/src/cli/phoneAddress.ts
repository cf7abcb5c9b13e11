import type { NetworkInterfaceInfo } from 'node:os';
import { OperatorError } from '../config/operatorError';

/** Containers, virtual machines and tunnels have addresses too, which no phone can reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vbox|vmnet|bridge|u?tun|tap|wg|tailscale|vEthernet)/i;

/** This computer's address on the network that it shares with the phone. */
export function addressForPhone(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const found = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal, address }) => {
      return family === 'IPv4' && !internal && !address.startsWith('169.254.');
    });
  if (found) return found.address;
  throw new OperatorError("Join the phone's Wi-Fi, or set HOST to this computer's address on it.");
}
