/** Markup, and the characters that XML 1.0 cannot represent even as references, which become spaces. */
const SPECIAL_CHARACTERS = /[&<>"\p{Cc}\p{Cs}\ufffe\uffff]/gu;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

type XmlValue = string | number;

export interface XmlElement {
  name: string;
  attributes: Record<string, XmlValue>;
  content: XmlElement[] | XmlValue;
}

export function createElement(
  name: string,
  content: XmlElement['content'],
  attributes: XmlElement['attributes'] = {},
): XmlElement {
  return { name, attributes, content };
}

/** One element without attributes for each entry. */
export function createElements(contentsByName: Record<string, XmlElement['content']>): XmlElement[] {
  return Object.keys(contentsByName).map((name) => createElement(name, contentsByName[name]));
}

function escapeValue(value: XmlValue): string {
  if (typeof value === 'number') return String(value);
  return value.replace(SPECIAL_CHARACTERS, (character) => ENTITIES[character] ?? ' ');
}

function appendElement(lines: string[], { name, attributes, content }: XmlElement, indent: string): void {
  let opening = `${indent}<${name}`;
  for (const key in attributes) opening += ` ${key}="${escapeValue(attributes[key])}"`;
  if (!Array.isArray(content)) {
    lines.push(`${opening}>${escapeValue(content)}</${name}>`);
  } else if (content.length === 0) {
    lines.push(`${opening}/>`);
  } else {
    lines.push(`${opening}>`);
    for (const child of content) appendElement(lines, child, `${indent}\t`);
    lines.push(`${indent}</${name}>`);
  }
}

export function serializeDocument(root: XmlElement): string {
  const lines = ['<?xml version="1.0" encoding="UTF-8"?>', `<!DOCTYPE ${root.name}>`];
  appendElement(lines, root, '');
  return `${lines.join('\n')}\n`;
}
