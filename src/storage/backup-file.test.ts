import fc from 'fast-check';

import { buildBackup } from '@test/fixtures/backup';

import { parseBackup, serializeBackup } from './backup-file';

const BACKUP = buildBackup();
const TEXT = serializeBackup(BACKUP);

function overrideFields(fields) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...fields });
}

it.each([
  ['as exported', TEXT],
  ['with a byte order mark', `\ufeff${TEXT}`],
  ['indented with CRLF', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
  ['without its unknown fields', overrideFields({ entitlement: { pro: true } })],
])('reads a file %s', (_, text) => {
  expect(parseBackup(text)).toEqual({ ok: true, backup: BACKUP });
});

it.each([
  ['an empty file', '', 'not-a-backup'],
  ['other JSON', '{"version":1}', 'not-a-backup'],
  ['deeply nested JSON', '['.repeat(100_000), 'not-a-backup'],
  ['a truncated backup', TEXT.slice(0, -20), 'damaged'],
  ['a missing section', overrideFields({ workouts: undefined }), 'damaged'],
  ['an invalid favorite', TEXT.replace('"441"', '"432"'), 'damaged'],
  ['a negative duration', TEXT.replace('"activeSeconds":600', '"activeSeconds":-600'), 'damaged'],
  ['a date that does not exist', TEXT.replace('"2025-06-01"', '"2025-02-31"'), 'damaged'],
  ['a later version', overrideFields({ version: 2, workouts: 'unknown' }), 'newer-version'],
])('rejects %s', (_, text, error) => {
  expect(parseBackup(text)).toEqual({ ok: false, error });
});

it('either rejects a mutated file or returns a backup that can be exported again', () => {
  const insertion = fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.json({ maxDepth: 1 }));
  fc.assert(
    fc.property(fc.nat(TEXT.length), fc.nat(8), insertion, (index, removedCount, insertedText) => {
      const result = parseBackup(
        TEXT.slice(0, index) + insertedText + TEXT.slice(index + removedCount),
      );

      if (result.ok) expect(parseBackup(serializeBackup(result.backup))).toEqual(result);
      else expect(['not-a-backup', 'damaged', 'newer-version']).toContain(result.error);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
