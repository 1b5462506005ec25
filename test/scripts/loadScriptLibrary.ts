import { EventChannel } from '@/services/events/EventChannel';
import { ScriptLibrary } from '@/services/scripts/ScriptLibrary';
import { createScriptsStore } from '@/services/scripts/scriptsStore';
import { FakeClock } from '@/test/FakeClock';
import { MemoryStorage } from '@/test/MemoryStorage';
import { nodeRandom } from '@/test/nodeRandom';

/** A library without the rest of the runtime. Pass an earlier library's `storage` to imitate a restart. */
export async function loadScriptLibrary(storage = new MemoryStorage()) {
  const clock = new FakeClock();
  const foregroundChanges = new EventChannel<boolean>();
  const loggedOperations: string[] = [];
  const store = createScriptsStore();
  const platform = {
    storage,
    clock,
    random: nodeRandom,
    appLifecycle: { onForegroundChange: foregroundChanges.subscribe },
    logError: (operation: string) => loggedOperations.push(operation),
  };
  const library = new ScriptLibrary({ platform }, store);
  await library.load();
  return { library, store, storage, clock, foregroundChanges, loggedOperations };
}

/** The scripts that the next launch would find in `storage`. */
export async function loadStoredScripts(storage: MemoryStorage) {
  return (await loadScriptLibrary(storage)).library.scripts;
}
