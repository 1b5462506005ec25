import * as fc from 'fast-check';

import { createLibrary, getTitles } from '@/test/scripts/createLibrary';
import { loadStoredScripts } from '@/test/scripts/loadScriptLibrary';

describe('editing', () => {
  test('stores a script as one versioned record', async () => {
    const { storage, ids } = await createLibrary('A');

    expect(JSON.parse(storage.items.get(`scripts/${ids[0]}`))).toEqual({
      version: 1,
      data: { id: ids[0], title: 'A', body: 'Body of A', position: 0, updatedAt: '2027-01-15T12:00:00.000Z' },
    });
  });

  test('puts a new script first', async () => {
    const { library } = await createLibrary('A', 'B');

    library.createScript({ title: 'C', body: '' });

    expect(getTitles(library.scripts)).toEqual(['C', 'A', 'B']);
  });

  test('puts a duplicate after its original', async () => {
    const { library, ids } = await createLibrary('A', 'B');

    library.duplicateScript(ids[0], (title) => `${title} copy`);

    expect(library.scripts).toMatchObject([{ title: 'A' }, { title: 'A copy', body: 'Body of A' }, { title: 'B' }]);
  });

  test('shortens a title of 80 characters to mark its duplicate', async () => {
    const { library, ids } = await createLibrary('x'.repeat(80));

    library.duplicateScript(ids[0], (title) => `${title} copy`);

    expect(library.scripts[1].title).toBe(`${'x'.repeat(75)} copy`);
  });

  test('accepts a title of 80 characters and a body of 50,000', async () => {
    const { library, ids } = await createLibrary('A');
    const content = { title: 'x'.repeat(80), body: 'x'.repeat(50_000) };

    library.updateScript(ids[0], content);

    expect(library.scripts).toMatchObject([content]);
  });

  test.each([
    ['an empty title', { title: '' }],
    ['a title of 81 characters', { title: 'x'.repeat(81) }],
    ['a body of 50,001 characters', { body: 'x'.repeat(50_001) }],
  ])('rejects %s and keeps the script', async (_description, changes) => {
    const { library, ids } = await createLibrary('A');

    expect(() => library.updateScript(ids[0], changes)).toThrow();
    expect(library.scripts).toMatchObject([{ title: 'A', body: 'Body of A' }]);
  });
});

describe('reordering', () => {
  test('writes one record for a move', async () => {
    const { library, storage, ids } = await createLibrary('A', 'B', 'C', 'D');
    const setItem = jest.spyOn(storage, 'setItem');

    library.moveScript(ids[0], 2);
    await library.saveChanges();

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(getTitles(await loadStoredScripts(storage))).toEqual(['B', 'C', 'A', 'D']);
  });

  test('stores the order that any sequence of moves gives', async () => {
    const moves = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(moves, async (indexPairs) => {
        const expectedTitles = ['A', 'B', 'C', 'D'];
        const { library, storage } = await createLibrary(...expectedTitles);

        for (const [sourceIndex, targetIndex] of indexPairs) {
          library.moveScript(library.scripts[sourceIndex].id, targetIndex);
          expectedTitles.splice(targetIndex, 0, ...expectedTitles.splice(sourceIndex, 1));
        }
        await library.saveChanges();

        expect(getTitles(await loadStoredScripts(storage))).toEqual(expectedTitles);
      }),
    );
  });

  test.each([
    [0, ['A', 'B', 'C', 'D']],
    [1, ['A', 'B', 'C', 'D']],
    [2, ['A', 'C', 'B', 'D']],
    [3, ['A', 'C', 'B', 'D']],
  ])('keeps the old or the new order when renumbering stops after %i writes', async (writeCount, expectedTitles) => {
    const { library, storage } = await createLibrary('A', 'B', 'C', 'D');
    // Each move halves the gap after A, and 20 moves use it up.
    for (let moveCount = 0; moveCount < 20; moveCount++) library.moveScript(library.scripts[2].id, 1);
    await library.saveChanges();
    const setItem = jest.spyOn(storage, 'setItem').mockResolvedValue();

    library.moveScript(library.scripts[2].id, 1);
    await library.saveChanges();
    for (const [key, record] of setItem.mock.calls.slice(0, writeCount)) storage.items.set(key, record);

    expect(getTitles(await loadStoredScripts(storage))).toEqual(expectedTitles);
  });
});

describe('deleting', () => {
  test('removes the record', async () => {
    const { library, storage, clock, ids } = await createLibrary('A');

    library.deleteScript(ids[0]);
    await clock.advanceTime(0);

    expect(storage.items.size).toBe(0);
  });

  test('undoes several deletions into their former order', async () => {
    const { library, storage, clock, ids } = await createLibrary('A', 'B', 'C', 'D');
    const deletions = [library.deleteScript(ids[1]), library.deleteScript(ids[2])];
    await clock.advanceTime(0);

    library.undoDeletions(deletions);
    await clock.advanceTime(0);

    expect(getTitles(await loadStoredScripts(storage))).toEqual(['A', 'B', 'C', 'D']);
  });

  test('restores unsaved text when the undo precedes the write', async () => {
    const { library, storage, clock, ids } = await createLibrary('A');
    library.updateScript(ids[0], { body: 'Typed' });

    library.undoDeletions([library.deleteScript(ids[0])]);
    await clock.advanceTime(0);

    expect(await loadStoredScripts(storage)).toMatchObject([{ id: ids[0], body: 'Typed' }]);
  });

  test('ignores a repeated undo', async () => {
    const { library, ids } = await createLibrary('A');
    const deletion = library.deleteScript(ids[0]);

    library.undoDeletions([deletion]);
    library.undoDeletions([deletion]);

    expect(getTitles(library.scripts)).toEqual(['A']);
  });
});
