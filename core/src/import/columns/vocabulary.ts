import type { Role } from './roles';

/** Words that say whose column it is: "Shipping City" is a city, and beats a plain "City". */
export const RECIPIENT_WORDS =
  /^(?:ship(?:ping|ment)?(?:to)?|deliver(?:y|to)?|destination|dest|recipients?|receiver|consignee|drop(?:off)?|liefer|empfanger|to(?!wn))/;
export const NEUTRAL_WORDS = /^(?:customers?|client|contact|buyer|stop|job|order|home|kunden?)/;
export const OTHER_PARTY_WORDS =
  /^(?:bill(?:ing)?(?:to)?|invoice|rechnungs?|sender|pickup|origin|return|from)/;

const START = 'start|from|begin|open(?:s|ing)?|earliest|after|notbefore|von|ab|debut|desde';
const END = 'end|to|until|till|finish|clos(?:e|es|ing)|latest|before|by|due|notafter|bis|fin|hasta';
const WINDOW = 'timewindow|window|time|tw|slot|timeslot|arrival|arrive|available|zeitfenster|zeit';
const edge = (words: string) => `(?:${WINDOW})?(?:${words})(?:${WINDOW})?(?:time|at)?`;

/**
 * Headings, with only their letters and digits. Each entry is a slot that one column can fill, and
 * its patterns run from the surest to the least sure.
 */
const SLOTS: [Role, ...string[]][] = [
  [
    'address',
    '(?:full|street|complete|formatted|postal|mailing|site|physical)?(?:address(?:es)?|addr|adress?e?)(?:line)?(?:1|one)?|line1',
    'street(?:name|line)?1?|streetand(?:house)?number|road|strasse(?:u?n?d?(?:haus)?(?:nr|nummer))?|anschrift|rue|direccion|calle|indirizzo|via|straat|endereco|morada|osoite|ulica',
    'location|destination|place|stop|deliverto|shipto|dropoff|where',
  ],
  ['unit', '(?:street)?(?:address|addr|street|adresse)(?:line)?(?:2|two)|line2|adresszusatz'],
  ['unit', '(?:address|addr|street)(?:line)?3|line3'],
  ['unit', '(?:apt|apartment|flat|unit|suite|room|wohnung)+(?:no|nr|number)?'],
  ['unit', 'floor|etage'],
  [
    'houseNumber',
    '(?:house|street|building|door|civic)(?:no|nr|num|number)|house|haus(?:nr|nummer)|huisnummer',
  ],
  [
    'town',
    '(?:city|town|suburb)+(?:name|state)?(?:zip)?|locality|municipality|borough|(?:plz)?ort|stadt|ville|ciudad|citta|plaats|cidade|kaupunki',
  ],
  ['town', '(?:state|province)+(?:code)?|bundesland|kanton', 'county|provincename|statename'],
  [
    'town',
    '(?:zip|post|postal)+code|zip(?:postal)?|postal|plz|postleitzahl|codepostal|codigopostal|cp|cap|cep|postinumero',
  ],
  ['town', 'country(?:code|name|region)?|land|pays|pais'],
  [
    'label',
    'label|stopname|title',
    '(?:full)?name|recipient|customer|client|consignee|receiver|kunde|empfanger|nom|nombre|nome|naam|nimi',
    '(?:first|given)name|vorname|prenom',
    '(?:company|business)(?:name)?|contact|firma',
    '(?:order|reference|ref|parcel|package|tracking)(?:id|no|number)?',
  ],
  ['label', '(?:last|family)name|surname|nachname'],
  ['notes', '(?:driver)?notes?|notiz(?:en)?|notas?'],
  ['notes', '(?:special|driver)?instructions?|hinweise?'],
  ['notes', 'comments?|remarks?|memo|bemerkung(?:en)?|kommentar|remarques?|commentaires?'],
  ['notes', '(?:gate|door|access)code'],
  [
    'phone',
    '(?:(?:tele)?phone|tel|mobile|cell)+(?:no|nr|num|number)?1?|contact(?:no|number)|telefono?(?:nummer)?|handy|puhelin',
  ],
  [
    'serviceMin',
    '(?:time|minutes|mins?|duration)(?:spent)?(?:per|at|on)(?:job|stop|site)|(?:service|dwell|stop|job|visit|onsite|unload(?:ing)?)(?:time|duration|min)|duration|dauer|duree|duracion',
    'service(?:minutes|mins)|minutes|mins?',
    'service',
  ],
  ['windowStart', `${edge(START)}|readytime|fruhestens`],
  ['windowEnd', `${edge(END)}|deadline|spatestens`],
  ['window', '(?:time)?(?:window|slot|frame|range)|zeitfenster|creneau', 'time|uhrzeit'],
  ['lat', '(?:gps|geo)?lat(?:itude?)?|breite(?:ngrad)?'],
  ['lon', '(?:gps|geo)?(?:lon|lng|long(?:itude?)?)|lange(?:ngrad)?'],
  [
    'coordinates',
    '(?:gps)?coord(?:inate)?s|gps|lat(?:itude)?(?:lon|lng|long|longitude)|koordinaten',
  ],
];

export const TERMS = SLOTS.flatMap(([role, ...patterns], slot) =>
  patterns.map((pattern, doubt) => ({
    role,
    slot,
    doubt,
    pattern: new RegExp(`^(?:${pattern})$`),
  })),
);

/** Headings of things that a stop has no place for. They help to find the heading row. */
export const OTHER_HEADINGS = /^(?:id|no|nr|number|stop|date|email|status|qty|quantity|weight)$/;
