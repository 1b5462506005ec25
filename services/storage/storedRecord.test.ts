import * as fc from 'fast-check';
import { z } from 'zod';

import { parseRecord, serializeRecord, StoredRecordError } from '@/services/storage/storedRecord';

const format = { version: 1, schema: z.object({ title: z.string() }) };

test('stores the version beside the data', () => {
  expect(serializeRecord(format, { title: 'Intro' })).toBe('{"version":1,"data":{"title":"Intro"}}');
});

test('returns any serialized text unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (title) => {
      expect(parseRecord(format, serializeRecord(format, { title }))).toEqual({ title });
    }),
  );
});

test('rejects a record of another version', () => {
  expect(() => parseRecord(format, '{"version":2,"data":{"title":"Intro"}}')).toThrow(StoredRecordError);
});

test('throws StoredRecordError for arbitrary text and arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(() => parseRecord(format, text)).toThrow(StoredRecordError);
    }),
  );
});
