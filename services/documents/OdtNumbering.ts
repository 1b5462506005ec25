import { ListCounter, parseListNumber, type ListLevel } from '@/services/documents/ListCounter';
import type { XmlAttributes, XmlHandler } from '@/services/documents/XmlStream';

const FORMATS = new Map<string, ListLevel['format']>([
  ['', 'bullet'],
  ['a', 'lowerLetter'],
  ['A', 'upperLetter'],
]);

interface List {
  styleName: string | undefined;
  counter: ListCounter;
}

/** Reads the list styles of styles.xml and content.xml, and follows the lists of the text. */
export class OdtNumbering implements XmlHandler {
  /** Keyed by the name of the list style and the level, which counts from 1. */
  private readonly levels = new Map<string, ListLevel>();
  private definedStyleName: string | undefined;
  private readonly countersByListId = new Map<string, ListCounter>();
  private readonly latestCountersByStyleName = new Map<string | undefined, ListCounter>();
  /** The innermost last. */
  private readonly openLists: List[] = [];
  private pendingLabel = '';

  /** Returns the label of the open item once, so that only its first paragraph gets it. */
  takeLabel(): string {
    const label = this.pendingLabel;
    this.pendingLabel = '';
    return label;
  }

  onElementStart(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case 'list-style':
        this.definedStyleName = attributes['style:name'];
        break;
      case 'list-level-style-number':
        this.levels.set(`${this.definedStyleName} ${attributes['text:level']}`, {
          format: FORMATS.get(attributes['style:num-format'] ?? '') ?? 'decimal',
          firstNumber: parseListNumber(attributes['text:start-value']) ?? 1,
        });
        break;
      case 'list':
        this.startList(attributes);
        break;
      case 'list-item':
        this.startItem(parseListNumber(attributes['text:start-value']));
    }
  }

  onElementEnd(name: string): void {
    if (name === 'list') this.openLists.pop();
    else if (name === 'list-item') this.pendingLabel = '';
  }

  private startList(attributes: XmlAttributes): void {
    const parent = this.openLists.at(-1);
    const { 'text:style-name': styleName = parent?.styleName, 'xml:id': listId } = attributes;
    const counter = parent?.counter ?? this.findContinuedCounter(attributes) ?? new ListCounter();
    if (listId !== undefined) this.countersByListId.set(listId, counter);
    this.latestCountersByStyleName.set(styleName, counter);
    this.openLists.push({ styleName, counter });
  }

  private findContinuedCounter(attributes: XmlAttributes): ListCounter | undefined {
    const continuedListId = attributes['text:continue-list'];
    if (continuedListId !== undefined) return this.countersByListId.get(continuedListId);
    const continuesLatestList = attributes['text:continue-numbering'] === 'true';
    return continuesLatestList ? this.latestCountersByStyleName.get(attributes['text:style-name']) : undefined;
  }

  private startItem(restartNumber: number | undefined): void {
    const list = this.openLists.at(-1);
    if (list === undefined) return;
    const depth = this.openLists.length;
    this.pendingLabel = list.counter.addItem(depth - 1, this.levels.get(`${list.styleName} ${depth}`), restartNumber);
  }
}
