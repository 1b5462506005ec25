import { strToU8, zipSync } from 'fflate/browser';

export function createDocumentXml(bodyXml: string) {
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\r\n<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${bodyXml}<w:sectPr/></w:body></w:document>`;
}

export function createDocx(bodyXml: string, otherParts: Record<string, Uint8Array> = {}) {
  return zipSync({ 'word/document.xml': strToU8(createDocumentXml(bodyXml)), ...otherParts });
}

export function createRunXml(text: string) {
  return `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

export function createParagraphXml(text: string) {
  return `<w:p>${createRunXml(text)}</w:p>`;
}

export function createBoldRunXml(text: string) {
  return createRunXml(text).replace('<w:r>', '<w:r><w:rPr><w:b/></w:rPr>');
}
