import { restartPhone, type TestPhone, type TestPhoneOptions } from '@/test/createTestPhone';

type StoredRecords = Record<'storage' | 'secretStorage', Record<string, unknown>>;

/** Restarts `phone` with the records of a frozen sample in its storage and keychain. */
export async function relaunchWithRecords(phone: TestPhone, records: StoredRecords, options?: TestPhoneOptions) {
  // The first launch writes records of its own, which would replace those of the sample.
  await phone.clock.advanceTime(0);
  for (const storageName of ['storage', 'secretStorage'] as const) {
    for (const [key, record] of Object.entries(records[storageName])) {
      phone.fakes[storageName].items.set(key, JSON.stringify(record));
    }
  }
  return restartPhone(phone, options);
}
