import { parseCoordinates } from '@multistop/core/route';

/** The street with its number, and what follows it. */
export function splitAddress(address: string): [street: string, town: string] {
  if (parseCoordinates(address)) return [address, ''];
  const [street = '', ...town] = address.split(', ');
  return [street, town.join(', ')];
}
