import { z } from 'zod';

import { RecordStorage } from '@/services/storage/RecordStorage';
import { FakeClock } from '@/test/FakeClock';
import { FakeSystem } from '@/test/FakeSystem';
import { MemoryStorage } from '@/test/MemoryStorage';

const FORMAT = { version: 1, schema: z.string() };

function createFullStorage() {
  const storage = new MemoryStorage();
  storage.failsWrites = true;
  const clock = new FakeClock();
  const saveStates = [];
  const platform = { ...new FakeSystem().createInterfaces(), storage, clock };
  const records = new RecordStorage(platform, (saveState) => saveStates.push(saveState));
  return { records, storage, clock, saveStates };
}

describe('when storage recovers after a minute of failed writes', () => {
  async function recoverStorage() {
    const setup = createFullStorage();
    setup.records.setRecord('note', FORMAT, 'first');
    await setup.clock.advanceTime(60_000);
    setup.records.setRecord('note', FORMAT, 'second');
    setup.storage.failsWrites = false;
    await setup.clock.advanceTime(5_000);
    return setup;
  }

  test('writes the newest value within 5 s', async () => {
    const { storage } = await recoverStorage();

    expect(storage.items.get('note')).toBe('{"version":1,"data":"second"}');
  });

  test('has reported each saveState once', async () => {
    const { saveStates } = await recoverStorage();

    expect(saveStates).toEqual(['saving', 'failed', 'saved']);
  });
});

describe('an unreadable record on a full disk', () => {
  async function loadUnreadableRecord() {
    const setup = createFullStorage();
    setup.storage.items.set('note', '{"version":9');
    return { ...setup, data: await setup.records.loadRecord('note', FORMAT) };
  }

  test('loads as null', async () => {
    expect((await loadUnreadableRecord()).data).toBeNull();
  });

  test('is copied before a later write replaces it', async () => {
    const { records, storage } = await loadUnreadableRecord();
    storage.failsWrites = false;

    records.setRecord('note', FORMAT, 'new');
    await records.saveChanges();

    expect(storage.items.get('unreadable/note')).toBe('{"version":9');
  });
});
