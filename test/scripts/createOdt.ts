import { strToU8, zipSync } from 'fflate/browser';

export function createOdt(bodyXml: string, stylesXml = '') {
  const content = `<?xml version="1.0" encoding="UTF-8"?>
<office:document-content><office:automatic-styles>${stylesXml}</office:automatic-styles>
<office:body><office:text>${bodyXml}</office:text></office:body></office:document-content>`;
  return zipSync({ mimetype: strToU8('application/vnd.oasis.opendocument.text'), 'content.xml': strToU8(content) });
}
