import { applyListProperty, NO_LIST, type ListReference } from '@/services/documents/DocxNumbering';
import type { XmlAttributes, XmlHandler } from '@/services/documents/XmlStream';

const HEADING_NAME_PATTERN = /^(?:heading ?([1-9])|title)$/i;
const FALSE_VALUES = ['0', 'false', 'off'];

interface Style {
  headingLevel: number;
  isBold: boolean;
  list: ListReference;
}

/** A property such as `<w:b/>` is on unless its value turns it off. */
export function isPropertyOn(value: string): boolean {
  return !FALSE_VALUES.includes(value);
}

/** Word counts outline levels from 0, and gives body text level 9. */
export function convertOutlineLevel(outlineLevel: number): number {
  return outlineLevel >= 0 && outlineLevel < 9 ? outlineLevel + 1 : 0;
}

function parseHeadingLevel(styleName: string): number {
  const match = HEADING_NAME_PATTERN.exec(styleName);
  return match ? Number(match[1] ?? 1) : 0;
}

/** Reads styles.xml. Word translates a built-in style's id into its interface language, but never its name. */
export class DocxStyles implements XmlHandler {
  /** A table style formats its first row in `tblStylePr`. */
  readonly skippedElements = new Set(['latentStyles', 'docDefaults', 'tblStylePr']);
  private readonly stylesById = new Map<string, Style>();
  private style: Style = { headingLevel: 0, isBold: false, list: NO_LIST };

  /** Some generators use the id of a built-in style without defining it. */
  getStyle(styleId: string): Style {
    const definedStyle = this.stylesById.get(styleId);
    return definedStyle ?? { headingLevel: parseHeadingLevel(styleId), isBold: styleId === 'Strong', list: NO_LIST };
  }

  onElementStart(name: string, attributes: XmlAttributes): void {
    const value = attributes['w:val'] ?? '';
    switch (name) {
      case 'style':
        this.style = { headingLevel: 0, isBold: false, list: NO_LIST };
        this.stylesById.set(attributes['w:styleId'] ?? '', this.style);
        break;
      case 'name':
        this.style.headingLevel ||= parseHeadingLevel(value);
        break;
      case 'basedOn':
        this.style.headingLevel ||= this.getStyle(value).headingLevel;
        this.style.isBold = this.getStyle(value).isBold;
        this.style.list = this.getStyle(value).list;
        break;
      case 'numId':
      case 'ilvl':
        this.style.list = applyListProperty(this.style.list, name, value);
        break;
      case 'outlineLvl':
        this.style.headingLevel = convertOutlineLevel(Number.parseInt(value, 10));
        break;
      case 'b':
        this.style.isBold = isPropertyOn(value);
    }
  }
}
