/** What a column can hold, with the name that the driver sees. */
export const ROLE_NAMES = {
  address: 'Address',
  houseNumber: 'House number',
  unit: 'Flat or unit',
  area: 'Town or postcode',
  label: 'Label',
  notes: 'Notes',
  phone: 'Phone',
  serviceMin: 'Time per job',
  windowStart: 'Window start',
  windowEnd: 'Window end',
  window: 'Window, from and to',
  lat: 'Latitude',
  lon: 'Longitude',
  point: 'Latitude, longitude',
} as const;
export type Role = keyof typeof ROLE_NAMES;

/** A role for each column; `null` leaves the column out. */
export type Mapping = (Role | null)[];

/** Several columns can share these roles, and are joined from left to right. */
const JOINED: Role[] = ['address', 'houseNumber', 'unit', 'area', 'label', 'notes'];

/** Gives a column its role, which it takes from any other if only one column can have it. */
export const assignRole = (mapping: Mapping, column: number, role: Role | null): Mapping =>
  mapping.map((held, at) => {
    if (at === column) return role;
    return held && held === role && !JOINED.includes(held) ? null : held;
  });

export const locatesStops = (mapping: Mapping) =>
  mapping.includes('address') ||
  mapping.includes('point') ||
  (mapping.includes('lat') && mapping.includes('lon'));
