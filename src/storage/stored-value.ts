import * as v from 'valibot';

import type { KeyValueStorage } from './key-value-storage';
import type { DecodedRecords, StoredFormat } from './stored-format';

/** Android accepts a larger row but cannot read it back through its 2 MiB cursor window. */
export const MAX_VALUE_BYTES = 1_900_000;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    records: v.optional(v.unknown()),
  }),
);

export type ReadResult<Value> =
  | ({ readonly status: 'ready' } & DecodedRecords<Value>)
  | { readonly status: 'damaged'; readonly text: string }
  | { readonly status: 'read-failed' | 'newer-format' };

function getCurrentVersion<Value>(format: StoredFormat<Value>): number {
  return format.migrations.length + 1;
}

function decodeText<Value>(format: StoredFormat<Value>, text: string | null): ReadResult<Value> {
  if (text === null) return { status: 'ready', ...format.decodeRecords([]) };

  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) return { status: 'damaged', text };
  const { version, records } = envelope.output;
  if (version > getCurrentVersion(format)) return { status: 'newer-format' };
  if (!Array.isArray(records)) return { status: 'damaged', text };

  const migratedRecords = format.migrations
    .slice(version - 1)
    .reduce<unknown[]>((oldRecords, migrateRecord) => oldRecords.map(migrateRecord), records);
  return { status: 'ready', ...format.decodeRecords(migratedRecords) };
}

/** Reads, migrates and validates the value of `format.key`. A missing key has no records. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): Promise<ReadResult<Value>> {
  return storage.getItem(format.key).then(
    (text) => decodeText(format, text),
    () => ({ status: 'read-failed' }),
  );
}

function exceedsSizeLimit(text: string): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  );
}

function encodeText<Value>(
  format: StoredFormat<Value>,
  { value, unreadableRecords }: DecodedRecords<Value>,
): string {
  return JSON.stringify({
    version: getCurrentVersion(format),
    records: [...unreadableRecords, ...format.encodeRecords(value)],
  });
}

export function fitsInStorage<Value>(format: StoredFormat<Value>, value: Value): boolean {
  return !exceedsSizeLimit(encodeText(format, { value, unreadableRecords: [] }));
}

/** Rejects without writing when the encoded value exceeds `MAX_VALUE_BYTES`. */
export async function writeStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
  records: DecodedRecords<Value>,
): Promise<void> {
  const text = encodeText(format, records);
  if (exceedsSizeLimit(text)) {
    throw new RangeError(`value of key "${format.key}" exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  await storage.setItem(format.key, text);
}
