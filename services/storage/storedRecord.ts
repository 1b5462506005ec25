import { z } from 'zod';

/** A record is stored as the JSON `{ version, data }`. A change that old data would fail needs a new version. */
export interface RecordFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
  /** For each earlier version, a schema that converts its data to the current one. */
  migrations?: Record<number, z.ZodType<Data>>;
}

export class StoredRecordError extends Error {
  override readonly name = 'StoredRecordError';
}

export function serializeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: format.version, data });
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Throws `StoredRecordError` when `text` is damaged or has an unknown version. */
export function parseRecord<Data>(format: RecordFormat<Data>, text: string): Data {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    const schema = version === format.version ? format.schema : format.migrations?.[version];
    if (schema === undefined) throw new RangeError(`stored version is ${version}`);
    return schema.parse(data);
  } catch (error) {
    throw new StoredRecordError(`text is not a valid record of version ${format.version}`, { cause: error });
  }
}
