import type { WidgetNode } from './widgetNode';

function listTexts(node: WidgetNode): string[] {
  if (node.type === 'text') return [node.text];
  if (!('children' in node)) return [];
  const isKey = node.action !== undefined && 'key' in node.action;
  return isKey ? [] : node.children.flatMap(listTexts);
}

/** Returns the text of `nodes` for a screen reader, without the captions of keys. */
export function describeNodes(nodes: WidgetNode[]): string {
  return nodes.flatMap(listTexts).join(', ');
}
