import {onnx} from 'onnx-proto';

/**
 * Both PP-OCRv4 networks repeat this block: a convolution, a scale and a shift, a hard swish written as four
 * operations, and another scale and shift. Its eight element-wise passes take over half of the networks' time, because
 * they also make onnxruntime convert the tensor out of its convolution layout and back.
 */
const BLOCK_OPERATIONS = ['Conv', 'Mul', 'Add', 'Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

const {FLOAT: FLOAT_ATTRIBUTE, INT: INT_ATTRIBUTE} = onnx.AttributeProto.AttributeType;

type Constants = Map<string, onnx.ITensorProto>;

function getItem<Item>(items: Item[] | null | undefined, index: number): Item {
  const item = items?.at(index);
  if (item === undefined) throw new Error(`A block of the model has no element at index ${index}`);
  return item;
}

/** Returns the constant inputs of `node`, in order. */
function listConstantInputs(node: onnx.INodeProto, constants: Constants): onnx.ITensorProto[] {
  return (node.input ?? []).flatMap(name => constants.get(name) ?? []);
}

function readValues({rawData}: onnx.ITensorProto): Float32Array {
  return new Float32Array(new Uint8Array(rawData ?? []).buffer);
}

function createConstant(name: string, dims: onnx.ITensorProto['dims'], values: Float32Array): onnx.INodeProto {
  const tensor = {dims, dataType: onnx.TensorProto.DataType.FLOAT, rawData: new Uint8Array(values.buffer)};
  const attribute = [{name: 'value', type: onnx.AttributeProto.AttributeType.TENSOR, t: tensor}];
  return {opType: 'Constant', output: [name], attribute};
}

/** Returns nodes that compute the same as `block` with operations that stay in the convolution layout. */
function fuseBlock(block: onnx.INodeProto[], constants: Constants): onnx.INodeProto[] {
  const getScalar = (index: number) =>
    readValues(getItem(listConstantInputs(getItem(block, index), constants), 0))[0] ?? 0;
  const [innerScale, innerShift, outerScale, outerShift] = [getScalar(1), getScalar(2), getScalar(7), getScalar(8)];
  const convolution = getItem(block, 0);
  const weights = getItem(listConstantInputs(convolution, constants), 0);
  const biases = readValues(getItem(listConstantInputs(convolution, constants), 1));
  const channelCount = biases.length;
  const fillChannels = (value: number) => new Float32Array(channelCount).fill(value);
  const output = getItem(getItem(block, -1).output, 0);
  const getName = (suffix: string) => `${output}.${suffix}`;

  return [
    // The first scale and shift fold into the convolution.
    createConstant(
      getName('weights'),
      weights.dims,
      readValues(weights).map(weight => weight * innerScale),
    ),
    createConstant(
      getName('biases'),
      [channelCount],
      biases.map(bias => bias * innerScale + innerShift),
    ),
    {
      ...convolution,
      input: [getItem(convolution.input, 0), getName('weights'), getName('biases')],
      output: [getName('x')],
    },
    // A hard swish of x is x times its hard sigmoid.
    {
      opType: 'HardSigmoid',
      input: [getName('x')],
      output: [getName('sigmoid')],
      attribute: [{name: 'alpha', type: FLOAT_ATTRIBUTE, f: 1 / 6}],
    },
    {opType: 'Mul', input: [getName('x'), getName('sigmoid')], output: [getName('swish')]},
    // The second scale and shift become a 1x1 convolution of each channel by itself.
    createConstant(getName('scales'), [channelCount, 1, 1, 1], fillChannels(outerScale)),
    createConstant(getName('shifts'), [channelCount], fillChannels(outerShift)),
    {
      opType: 'Conv',
      input: [getName('swish'), getName('scales'), getName('shifts')],
      output: [output],
      attribute: [{name: 'group', type: INT_ATTRIBUTE, i: channelCount}],
    },
  ];
}

/** Returns an ONNX model that computes the same as `modelBytes`, to within rounding, in less time. */
export function fuseBlocks(modelBytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  const nodes = model.graph?.node ?? [];
  const constantNodes = nodes.filter(node => node.opType === 'Constant');
  const operations = nodes.filter(node => node.opType !== 'Constant');
  const constants: Constants = new Map(
    constantNodes.map(node => [getItem(node.output, 0), getItem(node.attribute, 0).t ?? {}]),
  );

  const fusedNodes: onnx.INodeProto[] = [];
  for (let index = 0; index < operations.length;) {
    const block = operations.slice(index, index + BLOCK_OPERATIONS.length);
    const isBlock = BLOCK_OPERATIONS.every((opType, offset) => block[offset]?.opType === opType);
    fusedNodes.push(...(isBlock ? fuseBlock(block, constants) : [getItem(block, 0)]));
    index += isBlock ? block.length : 1;
  }

  const usedNames = new Set(fusedNodes.flatMap(node => node.input ?? []));
  const usedConstantNodes = constantNodes.filter(node => usedNames.has(getItem(node.output, 0)));
  return onnx.ModelProto.encode({
    ...model,
    graph: {...model.graph, node: [...usedConstantNodes, ...fusedNodes]},
  }).finish();
}
