/** XML 1.0 cannot represent these, not even as references. */
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;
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
  return Object.entries(contentsByName).map(([name, content]) => createElement(name, content));
}

function escapeValue(value: XmlValue): string {
  if (typeof value === 'number') return String(value);
  return value.replace(FORBIDDEN_CHARACTERS, ' ').replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

function serializeElement({ name, attributes, content }: XmlElement, indent: string): string {
  const attributeTexts = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeValue(value)}"`);
  const opening = `${indent}<${name}${attributeTexts.join('')}`;
  if (!Array.isArray(content)) return `${opening}>${escapeValue(content)}</${name}>\n`;
  if (content.length === 0) return `${opening}/>\n`;
  return `${opening}>\n${content.map((child) => serializeElement(child, `${indent}\t`)).join('')}${indent}</${name}>\n`;
}

export function serializeDocument(root: XmlElement): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE ${root.name}>\n${serializeElement(root, '')}`;
}
