import type { AddressStyle, House, Street } from './street';

const line = (parts: (string | undefined)[]) => parts.filter(Boolean).join(' ');

/** An address as the map's region writes it. Without a house it names the street alone. */
export function labelOf(street: Street, { numberFirst }: AddressStyle, house?: House): string {
  const [name, number, postcode] = [street.names[0], house?.[0], house?.[3]];
  const lines = numberFirst
    ? [line([number, name]), line([street.town, postcode])]
    : [line([name, number]), line([postcode, street.town])];
  return lines.filter(Boolean).join(', ');
}
