import {chunk, range, sumBy} from 'es-toolkit';
import {onnx} from 'onnx-proto';
import {fuseBlocks} from './fuseBlocks';
import {createConstant, createIntegerAttribute, getItem, readConstant, rewriteModel, type Rewrite} from './onnxGraph';

const COLOR_CHANNEL_COUNT = 3;
const {FLOAT} = onnx.TensorProto.DataType;

/** Takes one channel of bytes: scales them to -1 to 1, and sums the first convolution's weights over the colours. */
const acceptGrayBytes: Rewrite = (operations, constants) => {
  const convolution = getItem(operations, 0);
  const weights = readConstant(convolution, constants, 0);
  const [filterCount = 0, , height = 0, width = 0] = weights.shape;
  const filters = chunk(chunk([...weights.values], height * width), COLOR_CHANNEL_COUNT);
  const grayWeights = filters.flatMap(kernels =>
    range(height * width).map(index => sumBy(kernels, kernel => getItem(kernel, index))),
  );
  return [
    createConstant('midLevel', [], Float32Array.of(127.5)),
    {opType: 'Cast', input: ['x'], output: ['levels'], attribute: [createIntegerAttribute('to', FLOAT)]},
    {opType: 'Sub', input: ['levels', 'midLevel'], output: ['centeredLevels']},
    {opType: 'Div', input: ['centeredLevels', 'midLevel'], output: ['scaledLevels']},
    createConstant('grayWeights', [filterCount, 1, height, width], Float32Array.from(grayWeights)),
    {...convolution, input: ['scaledLevels', 'grayWeights']},
    ...operations.slice(1),
  ];
};

/**
 * The recogniser was trained on lines 32, 48 and 64 pixels high, but exported with a pooling kernel that fits only 48.
 * A mean over all rows computes the same at 48, and accepts the other heights.
 */
const acceptAnyHeight: Rewrite = operations =>
  operations.flatMap<onnx.INodeProto>(node => {
    if (node.opType !== 'AveragePool') return node;
    const poolAttributes = [createIntegerAttribute('kernel_shape', [1, 2]), createIntegerAttribute('strides', [1, 2])];
    return [
      {opType: 'ReduceMean', input: node.input, output: ['rowMean'], attribute: [createIntegerAttribute('axes', [2])]},
      {...node, input: ['rowMean'], attribute: poolAttributes},
    ];
  });

/** Keeps only the classes at `classIndexes` in the last layer, which is a `MatMul`, an `Add` and a `Softmax`. */
function selectClasses(classIndexes: number[]): Rewrite {
  return (operations, constants) => {
    const layerNodes = [getItem(operations, -3), getItem(operations, -2)].flatMap((node, nodeIndex) => {
      const {shape, values} = readConstant(node, constants, 0);
      const rows = chunk([...values], getItem(shape, -1));
      const selectedValues = Float32Array.from(rows.flatMap(row => classIndexes.map(index => getItem(row, index))));
      const name = `selectedClasses${nodeIndex}`;
      return [
        createConstant(name, shape.with(-1, classIndexes.length), selectedValues),
        {...node, input: node.input?.with(1, name)},
      ];
    });
    return operations.toSpliced(-3, 2, ...layerNodes);
  };
}

export function optimizeDetector(modelBytes: Uint8Array): Uint8Array {
  return rewriteModel(modelBytes, [acceptGrayBytes, fuseBlocks]);
}

export function optimizeDirectionClassifier(modelBytes: Uint8Array): Uint8Array {
  return rewriteModel(modelBytes, [acceptGrayBytes]);
}

export function optimizeRecognizer(modelBytes: Uint8Array, classIndexes: number[]): Uint8Array {
  return rewriteModel(modelBytes, [acceptGrayBytes, fuseBlocks, acceptAnyHeight, selectClasses(classIndexes)]);
}
