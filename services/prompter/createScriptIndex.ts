import type { PrompterScript } from '@/services/prompter/prompterScript';
import { ScriptIndex } from '@/services/takes/ScriptIndex';

/** Reuses the teleprompter's parse. */
export function createScriptIndex({ id, title, parsed, anchors }: PrompterScript): ScriptIndex {
  return new ScriptIndex({ id, title, body: parsed.body }, parsed, anchors);
}
