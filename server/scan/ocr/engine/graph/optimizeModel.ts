import { onnx } from 'onnx-proto';

import { type GraphNode, replaceNodeSequences } from './replaceNodeSequences';

type Constants = Map<string | undefined, onnx.TensorProto>;

const { AttributeProto, GraphProto, ModelProto, NodeProto, TensorProto } = onnx;

/**
 * The published PP-OCR files spell out each activation as elementwise nodes, which take two thirds
 * of the inference time. This substitutes equivalent operators that ONNX Runtime can fuse.
 */
export function optimizeModel(modelFile: Uint8Array): Uint8Array {
  const model = ModelProto.decode(modelFile);
  const graph = GraphProto.create({ ...model.graph });
  const nodes = graph.node.map((node) => NodeProto.create(node));
  const constantNodes = nodes.filter((node) => node.opType === 'Constant');
  const operatorNodes = nodes.filter((node) => node.opType !== 'Constant');
  const constants: Constants = new Map(
    constantNodes.map((node) => [node.output[0], TensorProto.create({ ...node.attribute[0]?.t })])
  );
  const fusedNodes = fuseAffineNodes(fuseHardSwishNodes(operatorNodes), constants);
  const inputNames = new Set(fusedNodes.flatMap((node) => node.input));
  const isUsed = (node: GraphNode): boolean => node.output.some((name) => inputNames.has(name));
  graph.node = [...constantNodes.filter(isUsed), ...fusedNodes];
  return ModelProto.encode({ ...model, graph }).finish();
}

/** `x × clip(x + 3, 0, 6) / 6` becomes `x × HardSigmoid(x)`. */
function fuseHardSwishNodes(nodes: GraphNode[]): GraphNode[] {
  return replaceNodeSequences(nodes, ['Add', 'Clip', 'Mul', 'Div'], ({ first, last }) => {
    const input = first.input.slice(0, 1);
    const attribute = [{ name: 'alpha', type: AttributeProto.AttributeType.FLOAT, f: 1 / 6 }];
    return [
      NodeProto.create({ opType: 'HardSigmoid', input, output: first.output, attribute }),
      NodeProto.create({ opType: 'Mul', input: [...input, ...first.output], output: last.output }),
    ];
  });
}

/** `scale × x + bias`, with scalar constants, becomes a normalization of mean 0 and variance 1. */
function fuseAffineNodes(nodes: GraphNode[], constants: Constants): GraphNode[] {
  return replaceNodeSequences(nodes, ['Mul', 'Add'], ({ first, last, precedingNodes }) => {
    const scale = readScalar(constants.get(first.input[0]));
    const bias = readScalar(constants.get(last.input[1]));
    if (scale === undefined || bias === undefined) return undefined;
    const convolution = precedingNodes.findLast((node) => node.opType === 'Conv');
    const channelCount = Number(constants.get(convolution?.input[1])?.dims[0]);
    const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 }).map(([name, value]) =>
      createVectorNode(`${last.output[0]}.${name}`, Array<number>(channelCount).fill(value))
    );
    const normalization = NodeProto.create({
      opType: 'BatchNormalization',
      input: [...first.input.slice(1), ...parameters.flatMap((parameter) => parameter.output)],
      output: last.output,
      attribute: [{ name: 'epsilon', type: AttributeProto.AttributeType.FLOAT, f: 0 }],
    });
    return [...parameters, normalization];
  });
}

function readScalar(tensor: onnx.TensorProto | undefined): number | undefined {
  if (tensor?.rawData.length !== Float32Array.BYTES_PER_ELEMENT) return undefined;
  return Buffer.from(tensor.rawData).readFloatLE();
}

function createVectorNode(name: string, values: number[]): GraphNode {
  const tensor = { dims: [values.length], dataType: TensorProto.DataType.FLOAT, floatData: values };
  return NodeProto.create({
    opType: 'Constant',
    output: [name],
    attribute: [{ name: 'value', type: AttributeProto.AttributeType.TENSOR, t: tensor }],
  });
}
