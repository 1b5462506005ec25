import type { TextDocument } from '@/services/platform/DocumentExchange';
import type { ScriptContent } from '@/services/scripts/Script';

/** What Android, iOS or Windows refuses in a file name, and the leading dot of a hidden file. */
const UNSAFE_FILE_NAME_PATTERN = /^\.|[\\/:*?"<>|\p{Cc}]/gu;

export function createScriptDocument({ title, body }: ScriptContent): TextDocument {
  return { fileName: `${title.replace(UNSAFE_FILE_NAME_PATTERN, '_')}.txt`, mimeType: 'text/plain', text: body };
}
