import * as v from 'valibot';

/** Converts one record of a format version to the next version. The result is validated later. */
type Migration = (record: unknown) => unknown;

export interface DecodedRecords<Value> {
  readonly value: Value;
  /** Records that failed validation. They are written back unchanged. */
  readonly unreadableRecords: readonly unknown[];
}

/** How the value of one storage key maps to a list of independently validated records. */
export interface StoredFormat<Value> {
  readonly key: string;
  /** `migrations[i]` converts version `i + 1`, so the current version is `migrations.length + 1`. */
  readonly migrations: readonly Migration[];
  decodeRecords(records: readonly unknown[]): DecodedRecords<Value>;
  encodeRecords(value: Value): readonly unknown[];
}

interface FormatOptions<Output> {
  key: string;
  schema: v.GenericSchema<unknown, Output>;
  migrations?: readonly Migration[];
}

/** Defines a list with one record per item; `schema` describes an item. */
export function defineListFormat<Item>({
  key,
  schema,
  migrations = [],
}: FormatOptions<Item>): StoredFormat<readonly Item[]> {
  return {
    key,
    migrations,
    decodeRecords(records) {
      const items: Item[] = [];
      const unreadableRecords: unknown[] = [];
      for (const record of records) {
        const result = v.safeParse(schema, record, { abortEarly: true });
        if (result.success) items.push(result.output);
        else unreadableRecords.push(record);
      }
      return { value: items, unreadableRecords };
    },
    encodeRecords: (items) => items,
  };
}

/**
 * Defines an object with one `{ name, value }` record per field, so that an invalid field takes
 * its default while the others load. Values that constrain each other belong in one field.
 */
export function defineFieldsFormat<Fields extends object>({
  key,
  schema,
  defaultValue,
  migrations = [],
}: FormatOptions<Fields> & { defaultValue: NoInfer<Fields> }): StoredFormat<Fields> {
  const fieldSchema = v.object({ name: v.picklist(Object.keys(defaultValue)), value: v.unknown() });

  function applyRecord(fields: Fields, record: unknown): Fields | null {
    if (!v.is(fieldSchema, record)) return null;
    const result = v.safeParse(schema, { ...fields, [record.name]: record.value });
    return result.success ? result.output : null;
  }

  return {
    key,
    migrations,
    decodeRecords(records) {
      let fields = defaultValue;
      const unreadableRecords: unknown[] = [];
      for (const record of records) {
        const updatedFields = applyRecord(fields, record);
        if (updatedFields) fields = updatedFields;
        else unreadableRecords.push(record);
      }
      return { value: fields, unreadableRecords };
    },
    encodeRecords: (fields) => Object.entries(fields).map(([name, value]) => ({ name, value })),
  };
}
