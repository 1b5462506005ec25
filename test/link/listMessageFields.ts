import * as fc from 'fast-check';
import { z } from 'zod';

import { payloadSchemas } from '@/services/protocol/controlMessages';

const SAMPLES_BY_FORMAT = {
  'date-time': '2027-01-15T12:00:00.000Z',
  base64: 'AAAA',
  uuid: '11111111-1111-4111-8111-111111111111',
};

/** Selects the first alternative of a union, which is the type of a nullable field. */
function unwrapUnion(node) {
  const alternatives = node.anyOf ?? node.oneOf;
  return alternatives ? unwrapUnion(alternatives[0]) : { ...node, type: [node.type].flat()[0] };
}

function listChildren(node) {
  const children = node.type === 'array' ? [[0, node.items]] : Object.entries(node.properties ?? {});
  return children.map(([key, child]) => [key, unwrapUnion(child)]);
}

function createText({ format, pattern }) {
  if (format in SAMPLES_BY_FORMAT) return SAMPLES_BY_FORMAT[format];
  return pattern ? fc.sample(fc.stringMatching(new RegExp(pattern)), { numRuns: 1, seed: 1 })[0] : 'text';
}

function createSample(node) {
  if (node.enum || 'const' in node) return node.const ?? node.enum[0];
  const entries = listChildren(node).map(([key, child]) => [key, createSample(child)]);
  if (node.type === 'object') return Object.fromEntries(entries);
  if (node.type === 'array') return entries.map(([, entry]) => entry);
  if (node.type === 'string') return createText(node);
  return node.type === 'boolean' ? false : Math.max(1, node.minimum ?? 1);
}

function listDescendants(node, parentPath = []) {
  return listChildren(node).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [{ path, node: child }, ...listDescendants(child, path)];
  });
}

/** Every field of every control message, at any depth. It follows the schemas, so a new message needs no entry. */
export function listMessageFields() {
  return Object.entries(payloadSchemas).flatMap(([type, schema]) => {
    const root = unwrapUnion(z.toJSONSchema(schema));
    return listDescendants(root).map(({ path, node }) => ({
      name: `${type} ${path.join('.')}`,
      type,
      isEnumeration: 'enum' in node,
      isNumber: node.type === 'number' || node.type === 'integer',
      /** Returns a payload that is valid except for `value` in this field. */
      createPayload(value) {
        const payload = schema.parse(createSample(root));
        path.slice(0, -1).reduce((parent, key) => parent[key], payload)[path.at(-1)] = value;
        return payload;
      },
    }));
  });
}
