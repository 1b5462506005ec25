const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

export interface ListLevel {
  /** Roman and other numerals are `decimal`, since they are read aloud as the same number. */
  format: 'bullet' | 'decimal' | 'lowerLetter' | 'upperLetter';
  firstNumber: number;
}

/** Undefined unless `text` is a whole number of a size that a list can have. */
export function parseListNumber(text = ''): number | undefined {
  return /^\d{1,9}$/.test(text) ? Number(text) : undefined;
}

function formatLabel(format: ListLevel['format'], itemNumber: number): string {
  if (format === 'bullet') return '';
  const numeral = (format !== 'decimal' && LETTERS[itemNumber - 1]) || String(itemNumber);
  return `${format === 'upperLetter' ? numeral.toUpperCase() : numeral}.`;
}

/** Numbers the items of one list. A word processor stores the rule for the numbers that it shows, not the numbers. */
export class ListCounter {
  /** The number of the latest item on each level. */
  private readonly itemNumbers: (number | undefined)[] = [];

  /** Returns the label of the new item, such as "3." or "b.". It is empty for a bullet and for an undefined `level`. */
  addItem(levelIndex: number, level: ListLevel | undefined, restartNumber?: number): string {
    if (level === undefined) return '';
    const previousNumber = this.itemNumbers[levelIndex];
    const itemNumber = restartNumber ?? (previousNumber === undefined ? level.firstNumber : previousNumber + 1);
    this.itemNumbers[levelIndex] = itemNumber;
    // The levels below start again.
    this.itemNumbers.length = levelIndex + 1;
    return formatLabel(level.format, itemNumber);
  }
}
