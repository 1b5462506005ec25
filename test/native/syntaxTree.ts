import type { SgNode } from '@ast-grep/napi';

/** Follows `kindPath`, a slash-separated list of node kinds, from parent to child. */
export function findChildren(parent: SgNode, kindPath: string): SgNode[] {
  let nodes = [parent];
  for (const kind of kindPath.split('/')) {
    nodes = nodes.flatMap((node) => node.children()).filter((child) => child.kind() === kind);
  }
  return nodes;
}

/** The parser marks unexpected text with an ERROR node, and a missing token with a node of zero width. */
export function findSyntaxErrors(node: SgNode): string[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR') return [`line ${start.line + 1}: unexpected ${node.text().split('\n')[0]}`];
  if (start.index === end.index) return [`line ${start.line + 1}: missing ${node.kind()}`];
  return node.children().flatMap(findSyntaxErrors);
}
