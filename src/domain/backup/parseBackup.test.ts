import fc from 'fast-check';
import { z } from 'zod';

import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const TABLE_SCHEMAS = [{ name: 'note', schema: z.object({ id: z.string(), text: z.string() }) }];
const EXPORTED_AT = '2027-01-14T09:00:00Z';
const NOTES = [{ id: 'a', text: 'Café 果纳芬 💉 "225" O’Neil\\\n' }];

function serializeNotes(notes) {
  return [...serializeBackup({ exportedAt: EXPORTED_AT, tables: { note: notes } })].join('');
}

function parseText(text, yieldThread = async () => {}) {
  return parseBackup(text, TABLE_SCHEMAS, yieldThread);
}

const TEXT = serializeNotes(NOTES);

function replaceFields(fields) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...fields });
}

it('serializeBackup writes a header and one record on each line', () => {
  expect(serializeNotes([{ id: 'a' }, { id: 'b' }])).toBe(
    '{"app":"tendril","schemaVersion":1,"exportedAt":"2027-01-14T09:00:00Z","tables":{\n"note":[\n{"id":"a"},\n{"id":"b"}\n]\n}}\n',
  );
});

it('parseBackup returns what serializeBackup wrote, for any text and record count', async () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\ufffd', '\0'));
  const noteArbitrary = fc.record({ id: fc.uuid(), text: textArbitrary });

  await fc.assert(
    fc.asyncProperty(fc.array(noteArbitrary, { maxLength: 250, size: 'max' }), async (notes) => {
      expect((await parseText(serializeNotes(notes))).tables.note).toEqual(notes);
    }),
    { numRuns: 15 },
  );
});

it.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['no whitespace', JSON.stringify(JSON.parse(TEXT))],
])('parseBackup reads a file saved again with %s', async (_, text) => {
  expect(await parseText(text)).toEqual({ exportedAt: EXPORTED_AT, tables: { note: NOTES } });
});

it.each([
  ['empty', 'a blank file', ' \n'],
  ['foreign', 'a CSV file', 'date,dose\n2027-01-14,225'],
  ['foreign', 'a PNG file', '\ufffdPNG\r\n\0\0'],
  ['foreign', 'a JSON array', '[1, 2]'],
  ['foreign', 'the JSON of another app', '{"app":"other","schemaVersion":1}'],
  ['newerVersion', 'schemaVersion 2', replaceFields({ schemaVersion: 2, tables: null })],
  ['wrongEncoding', 'UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le').toString()],
  ['wrongEncoding', 'Latin-1', Buffer.from(serializeNotes([{ text: 'é' }]), 'latin1').toString()],
])('parseBackup rejects with %s for %s', async (code, _, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ code });
});

it('parseBackup rejects with truncated wherever the file ends after its app id', async () => {
  for (let length = '{"app":"tendril"'.length; length < TEXT.trimEnd().length; length += 1) {
    await expect(parseText(TEXT.slice(0, length))).rejects.toMatchObject({ code: 'truncated' });
  }
});

it('parseBackup rejects with truncated when the file ends inside a character', async () => {
  const bytes = Buffer.from(TEXT);
  const text = bytes.subarray(0, bytes.indexOf('果') + 1).toString();

  await expect(parseText(text)).rejects.toMatchObject({ code: 'truncated' });
});

it.each([
  ['tables.note[1].text', { tables: { note: [...NOTES, { id: 'b', text: 5 }] } }],
  ['tables.note[1]', { tables: { note: [...NOTES, 0] } }],
  ['tables.note[1]', { tables: { note: [...NOTES, [0]] } }],
  ['tables.note', { tables: {} }],
  ['schemaVersion', { schemaVersion: '1' }],
  ['exportedAt', { exportedAt: 'yesterday' }],
])('parseBackup names %s when that value is invalid', async (path, fields) => {
  await expect(parseText(replaceFields(fields))).rejects.toMatchObject({
    code: 'invalidRecord',
    path,
  });
});

it('parseBackup drops unknown tables and fields', async () => {
  const tables = { note: [{ id: 'a', text: '', isVip: true }], entitlement: [{ isVip: true }] };

  expect((await parseText(replaceFields({ tables }))).tables).toEqual({
    note: [{ id: 'a', text: '' }],
  });
});

it('parseBackup reads text that holds brackets and quotes, with any indentation', async () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'{}[]"\\,: a') });
  const noteArbitrary = fc.record({ id: textArbitrary, text: textArbitrary });

  await fc.assert(
    fc.asyncProperty(fc.array(noteArbitrary), fc.nat(4), async (notes, indentation) => {
      const text = JSON.stringify(JSON.parse(serializeNotes(notes)), null, indentation);

      expect((await parseText(text)).tables.note).toEqual(notes);
    }),
  );
});

it('parseBackup yields the thread after every 25 records, to parse and to validate', async () => {
  const yieldThread = jest.fn(async () => {});

  await parseText(serializeNotes(Array(80).fill(NOTES[0])), yieldThread);

  expect(yieldThread).toHaveBeenCalledTimes(6);
});
