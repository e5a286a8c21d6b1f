import * as v from 'valibot';

import { createFakeStorage } from '@test/fakes/storage';

import { defineFieldsFormat, defineListFormat } from './stored-format';
import { MAX_VALUE_BYTES, readStoredValue, writeStoredValue } from './stored-value';

const NAMES_FORMAT = defineListFormat({ key: 'key', schema: v.string() });
const SIZE_FORMAT = defineFieldsFormat({
  key: 'key',
  schema: v.object({ width: v.number(), height: v.number() }),
  defaultValue: { width: 1, height: 2 },
});

async function readFromText(format, text) {
  const storage = createFakeStorage();
  await storage.setItem('key', text);
  return readStoredValue(storage, format);
}

function readFromRecords(format, records, version = 1) {
  return readFromText(format, JSON.stringify({ version, records }));
}

describe('readStoredValue', () => {
  it('returns the default value for a missing key', async () => {
    const result = await readStoredValue(createFakeStorage(), SIZE_FORMAT);

    expect(result).toMatchObject({ status: 'ready', value: { width: 1, height: 2 } });
  });

  it('separates an invalid item from the valid ones', async () => {
    const result = await readFromRecords(NAMES_FORMAT, ['a', 7, 'b']);

    expect(result).toEqual({ status: 'ready', value: ['a', 'b'], unreadableRecords: [7] });
  });

  it('defaults an invalid field and loads the others', async () => {
    const records = [
      { name: 'width', value: 'wide' },
      { name: 'height', value: 9 },
    ];

    expect((await readFromRecords(SIZE_FORMAT, records)).value).toEqual({ width: 1, height: 9 });
  });

  it('preserves an unknown field as an unreadable record', async () => {
    const records = [{ name: 'depth', value: 3 }];

    expect((await readFromRecords(SIZE_FORMAT, records)).unreadableRecords).toEqual(records);
  });

  it.each(['', '{"version":1,"rec', 'null', '[]', '{"version":1}', '{"version":0,"records":[]}'])(
    'reports %j as damaged',
    async (text) => {
      expect(await readFromText(NAMES_FORMAT, text)).toEqual({ status: 'damaged', text });
    },
  );

  it('reports a newer version whatever its shape', async () => {
    expect(await readFromText(NAMES_FORMAT, '{"version":2}')).toEqual({ status: 'newer-format' });
  });

  it.each([
    [1, 'a23'],
    [2, 'a3'],
    [3, 'a'],
  ])('migrates version %i to %s', async (version, expected) => {
    const migrations = [(name) => `${name}2`, (name) => `${name}3`];

    const result = await readFromRecords({ ...NAMES_FORMAT, migrations }, ['a'], version);

    expect(result.value).toEqual([expected]);
  });
});

describe('writeStoredValue', () => {
  it('writes the version, the unreadable records and the items', async () => {
    const storage = createFakeStorage();

    await writeStoredValue(storage, NAMES_FORMAT, { value: ['a'], unreadableRecords: [7] });

    expect(await storage.getItem('key')).toBe('{"version":1,"records":[7,"a"]}');
  });

  it('rejects a value whose UTF-8 size exceeds the row limit', async () => {
    const records = { value: ['球'.repeat(MAX_VALUE_BYTES / 2)], unreadableRecords: [] };

    await expect(writeStoredValue(createFakeStorage(), NAMES_FORMAT, records)).rejects.toThrow(
      RangeError,
    );
  });
});
