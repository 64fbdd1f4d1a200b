import {onnx} from 'onnx-proto';
import {createConstant, createIntegerAttribute, getItem, readConstant, type Constants, type Rewrite} from './onnxGraph';

/**
 * Both PP-OCRv4 networks repeat this block: a convolution, a scale and a shift, a hard swish written as four
 * operations, and another scale and shift. Its eight element-wise passes take over half of the networks' time, because
 * they also make onnxruntime convert the tensor out of its convolution layout and back.
 */
const BLOCK_OPERATIONS = ['Conv', 'Mul', 'Add', 'Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

/** Returns nodes that compute the same as `block` with operations that stay in the convolution layout. */
function fuseBlock(block: onnx.INodeProto[], constants: Constants): onnx.INodeProto[] {
  const getScalar = (index: number) => readConstant(getItem(block, index), constants, 0).values[0] ?? 0;
  const [innerScale, innerShift, outerScale, outerShift] = [getScalar(1), getScalar(2), getScalar(7), getScalar(8)];
  const convolution = getItem(block, 0);
  const weights = readConstant(convolution, constants, 0);
  const biases = readConstant(convolution, constants, 1).values;
  const channelCount = biases.length;
  const fillChannels = (value: number) => new Float32Array(channelCount).fill(value);
  const output = getItem(getItem(block, -1).output, 0);
  const getName = (suffix: string) => `${output}.${suffix}`;

  return [
    // The first scale and shift fold into the convolution.
    createConstant(
      getName('weights'),
      weights.shape,
      weights.values.map(weight => weight * innerScale),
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
      attribute: [{name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6}],
    },
    {opType: 'Mul', input: [getName('x'), getName('sigmoid')], output: [getName('swish')]},
    // The second scale and shift become a 1x1 convolution of each channel by itself.
    createConstant(getName('scales'), [channelCount, 1, 1, 1], fillChannels(outerScale)),
    createConstant(getName('shifts'), [channelCount], fillChannels(outerShift)),
    {
      opType: 'Conv',
      input: [getName('swish'), getName('scales'), getName('shifts')],
      output: [output],
      attribute: [createIntegerAttribute('group', channelCount)],
    },
  ];
}

export const fuseBlocks: Rewrite = (operations, constants) => {
  const fusedNodes: onnx.INodeProto[] = [];
  for (let index = 0; index < operations.length;) {
    const block = operations.slice(index, index + BLOCK_OPERATIONS.length);
    const isBlock = BLOCK_OPERATIONS.every((opType, offset) => block[offset]?.opType === opType);
    fusedNodes.push(...(isBlock ? fuseBlock(block, constants) : [getItem(block, 0)]));
    index += isBlock ? block.length : 1;
  }
  return fusedNodes;
};
