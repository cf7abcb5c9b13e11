/** What a column can hold, and what the driver calls it. */
export const ROLE_NAMES = {
  address: 'Address',
  houseNumber: 'House number',
  unit: 'Flat or unit',
  town: 'Town or postcode',
  label: 'Label',
  notes: 'Notes',
  phone: 'Phone',
  serviceMin: 'Time per job',
  windowStart: 'Window start',
  windowEnd: 'Window end',
  window: 'Window, as a range',
  lat: 'Latitude',
  lon: 'Longitude',
  coordinates: 'Latitude, longitude',
} as const;

export type Role = keyof typeof ROLE_NAMES;

/** Each column's role; undefined for one that isn't imported. */
export type Mapping = (Role | undefined)[];

/** Roles whose columns are joined. Any other belongs to one column. */
const JOINED_ROLES: Role[] = ['address', 'houseNumber', 'unit', 'town', 'label', 'notes'];

export const assignRole = (mapping: Mapping, column: number, role: Role | undefined): Mapping =>
  mapping.map((held, index) => {
    if (index === column) return role;
    return held === role && role && !JOINED_ROLES.includes(role) ? undefined : held;
  });

export const locatesStops = (mapping: Mapping) =>
  mapping.includes('address') ||
  mapping.includes('coordinates') ||
  (mapping.includes('lat') && mapping.includes('lon'));
