import type { Role } from './roles';

export interface HeaderMeaning {
  role: Role;
  /** Of the columns that could fill a role, the highest wins. Below 0 it isn't the recipient's. */
  rank: number;
  /** Goes with its neighbours instead of competing with them, as a first name does with a last. */
  part: boolean;
}

const oneOf = (words: string) => new RegExp(`^(?:${words.replace(/ /g, '|')})$`);

/** Matched against a header's letters and digits alone. Earlier lines outrank later ones. */
const MEANINGS: [Role, RegExp, part?: true][] = [
  [
    'address',
    oneOf(
      '(full|street|complete)?(address|addr|adress|addres)(es)?(line)?1? street(name)?1? line1 road adresse anschrift lieferadresse strasse(und)?(haus)?(nr|nummer)? str rue direccion indirizzo adres straat',
    ),
  ],
  ['address', oneOf('location destination place stop')],
  [
    'houseNumber',
    oneOf('(house|street|building|door)(number|no|nr|num) house hausn(ummer|r) huisnummer'),
  ],
  [
    'unit',
    oneOf(
      '(street)?(address|addr|street)?(line)?[23] (apt|apartment|flat|unit|suite)+(number|no)? floor adresszusatz',
    ),
    true,
  ],
  [
    'town',
    oneOf(
      'city town (city)?(state|province|region|county)+(code)?(zip)? suburb locality borough (zip|post|postal)+(code)? country(code)? plz(ort)? postleitzahl ort stadt land ville codepostal cp ciudad codigopostal plaats',
    ),
    true,
  ],
  ['label', oneOf('label title stopname')],
  ['label', oneOf('(first|last|given|family|sur|vor|nach)name'), true],
  [
    'label',
    oneOf(
      '(full|contact)?name customer recipient client contact consignee kunde empfanger nom nombre',
    ),
  ],
  ['label', oneOf('company(name)? business(name)? firma')],
  ['label', oneOf('(order|tracking|parcel|package|invoice)(number|no|id|ref)? ref(erence)?')],
  [
    'notes',
    oneOf(
      '(driver|special|order|stop)?(notes?|instructions?|comments?|remarks?) memo description details gatecode notiz(en)? bemerkung(en)? hinweise? kommentar notas',
    ),
    true,
  ],
  [
    'phone',
    oneOf(
      '(contact)?(mobile|cell|tele?)?(phone|mobile|cell|tel)(number|no)? contactnumber telefon(o|nummer)? handy',
    ),
  ],
  [
    'serviceMin',
    oneOf(
      'time(per|at|on)(job|stop|site) (service|stop|job|dwell|visit|unload(ing)?)(time|duration|mins?|minutes) service duration minutes mins dauer aufenthalt duree',
    ),
  ],
  [
    'windowStart',
    oneOf(
      '(time)?(window|slot|tw)?(start|from|opens?|begin)(time)? earliest(arrival)?(time)? (deliver|arrive)?after notbefore readytime von ab fruhestens',
    ),
  ],
  [
    'windowEnd',
    oneOf(
      '(time)?(window|slot|tw)?(end|to|until|closes?)(time)? latest(arrival)?(time)? (deliver|arrive)?(by|before) deadline due(by|time)? bis spatestens',
    ),
  ],
  ['window', oneOf('(time)?(window|slot|range) time zeitfenster zeit uhrzeit')],
  ['lat', oneOf('(gps|geo)?lat(itude)? breite(ngrad)?')],
  ['lon', oneOf('(gps|geo)?(lon|lng|long|longitude) lange(ngrad)?')],
  [
    'coordinates',
    oneOf('(gps)?(coordinates|coords) gps lat(itude)?(lon|lng|long|longitude) koordinaten'),
  ],
];

const RECIPIENT =
  /^(?:shipping|shipto|ship|delivery|deliverto|destination|dropoff|recipient|customer|to)/;
const SOMEONE_ELSE = /^(?:billing|billto|sender|pickup|from|return|origin)/;
const UNITS = /(?:in)?(?:minutes|mins?|seconds|secs?|hours)$/;

function lookUp(key: string, bonus: number): HeaderMeaning | undefined {
  const line = MEANINGS.findIndex(([, pattern]) => pattern.test(key));
  const [role, , part = false] = MEANINGS[line] ?? [];
  return role && { role, part, rank: MEANINGS.length - line + bonus };
}

export function meaningOf(header: string): HeaderMeaning | undefined {
  if (header.length > 60) return undefined;
  const key = header
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/[^a-z0-9]/g, '');
  // A lone digit is a cell's value, not "line 2".
  if (!/[a-z]/.test(key)) return undefined;
  return (
    lookUp(key, 0) ??
    lookUp(key.replace(RECIPIENT, ''), 0.5) ??
    lookUp(key.replace(SOMEONE_ELSE, ''), -100) ??
    lookUp(key.replace(UNITS, ''), 0)
  );
}

/** How much a row reads like a header. */
export const headerScore = (cells: string[]) => cells.filter((cell) => meaningOf(cell)).length;
