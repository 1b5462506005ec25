import { createLibrary, getTitles } from '@/test/scripts/createLibrary';
import { loadScriptLibrary, loadStoredScripts } from '@/test/scripts/loadScriptLibrary';

describe('saving', () => {
  test('saves within 500 ms while typing continues', async () => {
    const { library, storage, clock, ids } = await createLibrary('A');

    library.updateScript(ids[0], { body: 'H' });
    await clock.advanceTime(400);
    library.updateScript(ids[0], { body: 'Hi' });
    await clock.advanceTime(100);

    expect(await loadStoredScripts(storage)).toMatchObject([{ body: 'Hi' }]);
  });

  test('saves at once when the app leaves the foreground', async () => {
    const { library, storage, clock, foregroundChanges, ids } = await createLibrary('A');
    library.updateScript(ids[0], { body: 'Typed' });

    foregroundChanges.emit(false);
    await clock.advanceTime(0);

    expect(await loadStoredScripts(storage)).toMatchObject([{ body: 'Typed' }]);
  });

  test('stays in saveState "saving" when an edit arrives during a write', async () => {
    const { library, storage, store, ids } = await createLibrary('A');
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async () => library.updateScript(ids[0], { body: 'Second' }));
    library.updateScript(ids[0], { body: 'First' });

    await library.saveChanges();

    expect(store.getState().saveState).toBe('saving');
  });

  test('keeps the text and reports saveState "failed" when a write fails', async () => {
    const { library, storage, store, ids } = await createLibrary('A');
    storage.failsWrites = true;
    library.updateScript(ids[0], { body: 'Typed' });

    await library.saveChanges();

    expect(store.getState()).toMatchObject({ saveState: 'failed', scripts: [{ body: 'Typed' }] });
  });

  test('writes every failed change on a retry', async () => {
    const { library, storage, store, ids } = await createLibrary('A', 'B');
    storage.failsWrites = true;
    library.updateScript(ids[0], { body: 'Typed' });
    library.deleteScript(ids[1]);
    await library.saveChanges();

    storage.failsWrites = false;
    await library.saveChanges();

    expect(store.getState().saveState).toBe('saved');
    expect(await loadStoredScripts(storage)).toMatchObject([{ body: 'Typed' }]);
  });

  test('saves a failed edit by itself within 5 s after storage recovers', async () => {
    const { library, storage, clock, ids } = await createLibrary('A');
    storage.failsWrites = true;
    library.updateScript(ids[0], { body: 'Typed' });
    await clock.advanceTime(1000);

    storage.failsWrites = false;
    await clock.advanceTime(5000);

    expect(await loadStoredScripts(storage)).toMatchObject([{ body: 'Typed' }]);
  });

  test('saves the other scripts when one write fails', async () => {
    const { library, storage, ids } = await createLibrary('A', 'B');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database is full'));
    library.updateScript(ids[0], { title: 'A2' });
    library.updateScript(ids[1], { title: 'B2' });

    await library.saveChanges();

    expect(getTitles(await loadStoredScripts(storage))).toEqual(['A', 'B2']);
  });
});

describe.each([
  ['a truncated record', (text) => text.slice(0, 40)],
  ['a record from a newer release', (text) => text.replace('"version":1', '"version":2')],
  ['a record under the key of another id', (text) => text.replace(/"id":".{8}/, '"id":"00000000')],
])('%s', (_description, changeRecord) => {
  async function loadWithUnreadableRecord() {
    const { storage, ids } = await createLibrary('A', 'B');
    const key = `scripts/${ids[0]}`;
    const record = changeRecord(storage.items.get(key));
    storage.items.set(key, record);
    return { ...(await loadScriptLibrary(storage)), key, record };
  }

  test('is counted while the other scripts load', async () => {
    const { store } = await loadWithUnreadableRecord();

    expect(store.getState()).toMatchObject({ unreadableRecordCount: 1, scripts: [{ title: 'B' }] });
  });

  test('is unchanged after a backup of its script is restored', async () => {
    const { library, storage, key, record } = await loadWithUnreadableRecord();

    library.addMissingScripts([{ title: 'A', body: 'Body of A' }]);
    await library.saveChanges();

    expect(storage.items.get(key)).toBe(record);
  });
});
