import { ListCounter, parseListNumber, type ListLevel } from '@/services/documents/ListCounter';
import type { XmlAttributes, XmlHandler } from '@/services/documents/XmlStream';

const MAX_LEVEL_INDEX = 8;

/** The list that a paragraph or a style belongs to. No list has the id "" or "0". */
export interface ListReference {
  listId: string;
  levelIndex: number;
}

export const NO_LIST: ListReference = { listId: '', levelIndex: 0 };

interface List {
  levelsByIndex: Map<number, ListLevel>;
  /** Lists that share a definition count on together. */
  counter: ListCounter;
  /** Each applies to the list's first item on that level. */
  restartNumbersByIndex: Map<number, number | undefined>;
}

function createList(): List {
  return { levelsByIndex: new Map(), counter: new ListCounter(), restartNumbersByIndex: new Map() };
}

function parseFormat(value: string): ListLevel['format'] {
  if (value === 'bullet' || value === 'none') return 'bullet';
  return value === 'lowerLetter' || value === 'upperLetter' ? value : 'decimal';
}

/** Returns `reference` with the `numId` or `ilvl` element applied. */
export function applyListProperty(reference: ListReference, name: 'numId' | 'ilvl', value: string): ListReference {
  return name === 'numId' ? { ...reference, listId: value } : { ...reference, levelIndex: parseListNumber(value) ?? 0 };
}

/** Reads numbering.xml, in which each list (`num`) refers to an earlier definition (`abstractNum`). */
export class DocxNumbering implements XmlHandler {
  private readonly definitionsById = new Map<string | undefined, List>();
  private readonly listsById = new Map<string | undefined, List>();
  private list = createList();
  private level: ListLevel = { format: 'decimal', firstNumber: 1 };
  private levelIndex = 0;

  /** Returns the label of the new item. */
  addItem({ listId, levelIndex }: ListReference): string {
    const list = this.listsById.get(listId);
    if (list === undefined) return '';
    const restartNumber = list.restartNumbersByIndex.get(levelIndex);
    list.restartNumbersByIndex.delete(levelIndex);
    return list.counter.addItem(levelIndex, list.levelsByIndex.get(levelIndex), restartNumber);
  }

  onElementStart(name: string, attributes: XmlAttributes): void {
    const value = attributes['w:val'] ?? '';
    this.levelIndex = parseListNumber(attributes['w:ilvl']) ?? this.levelIndex;
    switch (name) {
      case 'abstractNum':
        this.list = createList();
        this.definitionsById.set(attributes['w:abstractNumId'], this.list);
        break;
      case 'num':
        this.list = createList();
        this.listsById.set(attributes['w:numId'], this.list);
        break;
      case 'abstractNumId':
        this.applyDefinition(this.definitionsById.get(value) ?? createList());
        break;
      case 'lvl':
        this.level = { format: 'decimal', firstNumber: 1 };
        if (this.levelIndex <= MAX_LEVEL_INDEX) this.list.levelsByIndex.set(this.levelIndex, this.level);
        break;
      case 'start':
        this.level.firstNumber = parseListNumber(value) ?? 1;
        break;
      case 'numFmt':
        this.level.format = parseFormat(value);
        break;
      case 'startOverride':
        this.list.restartNumbersByIndex.set(this.levelIndex, parseListNumber(value));
    }
  }

  /** Copies the levels, because a list can override them. */
  private applyDefinition({ levelsByIndex, counter }: List): void {
    this.list.levelsByIndex = new Map(levelsByIndex);
    this.list.counter = counter;
  }
}
