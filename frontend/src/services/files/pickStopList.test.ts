import { getDocumentAsync } from 'expo-document-picker';
import { workbookOf } from '../../../../core/testing/sampleFiles';
import { pickStopList } from './pickStopList';

const mockFile = { bytes: jest.fn(), delete: jest.fn() };
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// A phone has no Buffer. With Node's, the decoder would mistake Expo's TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const decoder = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
  return decoder;
});

function pick(name, bytes, size = bytes.length) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name, size, uri: `file:///${name}` }] });
  mockFile.bytes.mockResolvedValue(Uint8Array.from(bytes));
  return pickStopList();
}

const CELLS = ['Bäckerei Süd', 'Mühlestraße 4'];
const TEXT = `Name;Adresse\r\n${CELLS.join(';')}\r\n`;

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Windows-1252', async () => Buffer.from(TEXT, 'latin1')],
  ['UTF-16', async () => Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['a workbook', () => workbookOf([['Name', 'Adresse'], CELLS])],
])('reads %s, and removes its copy', async (_name, bytes) => {
  const { table } = await pick('stops', await bytes());
  expect(table.rows[0].cells).toEqual(CELLS);
  expect(mockFile.delete).toHaveBeenCalled();
});

it('refuses a large file without reading it', async () => {
  await expect(pick('stops.csv', [], 6_000_000)).rejects.toThrow('5 MB');
  expect(mockFile.bytes).not.toHaveBeenCalled();
});
