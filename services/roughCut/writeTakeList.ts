import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import { removeIsolates } from '@/services/i18n/bidiIsolates';
import { formatTimestamp } from '@/services/roughCut/formatTimestamp';
import type { Take } from '@/services/takes/Take';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a cell with a line break or leading space. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

export interface TakeListText {
  t: TFunction;
  describeProblems(take: Take): string[];
}

/** CSV. The start time, which is local, and the duration identify a file that a transfer has renamed. */
export function writeTakeList(takes: Take[], { t, describeProblems }: TakeListText): string {
  const columns: [string, (take: Take) => string | number][] = [
    [t('roughCut.columns.file'), (take) => take.fileName],
    [t('roughCut.columns.section'), (take) => take.position?.sectionTitle ?? ''],
    [t('roughCut.columns.take'), (take) => take.takeNumber],
    [t('roughCut.columns.started'), (take) => lightFormat(new Date(take.startedAt), 'yyyy-MM-dd HH:mm:ss')],
    [t('roughCut.columns.duration'), (take) => formatTimestamp(take.durationMs)],
    [t('roughCut.columns.format'), (take) => `${take.resolution} ${take.fps} fps`],
    [t('roughCut.columns.camera'), (take) => take.cameraName],
    [t('takes.keep'), (take) => (take.isStarred ? '★' : '')],
    [
      t('roughCut.columns.notes'),
      (take) =>
        [...(take.isReplaced ? [t('takes.retaken')] : []), ...describeProblems(take).map(removeIsolates)].join(' · '),
    ],
  ];
  const fields = columns.map(([heading]) => heading);
  const data = takes.map((take) => columns.map(([, getCell]) => getCell(take)));
  // A spreadsheet that splits at semicolons would otherwise start a cell inside an unquoted title.
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
