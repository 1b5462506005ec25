import { getScriptIndex } from '@/services/takes/ScriptIndex';
import type { TestPhone } from '@/test/createTestPhone';
import { createTimedTake } from '@/test/takes/createTimedTake';

/** Logs one take of the phone's first script for each list of readings. */
export function addTimedTakes({ runtime }: TestPhone, ...readingLists: Parameters<typeof createTimedTake>[2][]) {
  const [script] = runtime.scriptLibrary.scripts;
  const takes = readingLists.map((readings, position) =>
    createTimedTake(getScriptIndex(script), position + 1, readings),
  );
  runtime.takeLog.backupSection.restoreData(takes, new Map([[script.id, script.id]]));
}
