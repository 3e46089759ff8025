import type { onnx } from 'onnx-proto';

export type GraphNode = onnx.NodeProto;

interface NodeSequence {
  first: GraphNode;
  last: GraphNode;
  precedingNodes: GraphNode[];
}

/** Replaces each run of nodes whose types are `opTypes`, unless `replace` returns `undefined`. */
export function replaceNodeSequences(
  nodes: GraphNode[],
  opTypes: string[],
  replace: (sequence: NodeSequence) => GraphNode[] | undefined
): GraphNode[] {
  const result: GraphNode[] = [];
  for (const last of nodes) {
    result.push(last);
    const sequence = result.slice(-opTypes.length);
    const [first] = sequence;
    if (!first || !opTypes.every((opType, index) => sequence[index]?.opType === opType)) continue;
    const replacement = replace({ first, last, precedingNodes: result.slice(0, -opTypes.length) });
    if (replacement) result.splice(-opTypes.length, opTypes.length, ...replacement);
  }
  return result;
}
