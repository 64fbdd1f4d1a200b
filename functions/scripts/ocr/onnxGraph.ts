import {onnx} from 'onnx-proto';

const {AttributeType} = onnx.AttributeProto;
const {DataType} = onnx.TensorProto;

/** The networks store each weight tensor as the output of a `Constant` node. */
export type Constants = Map<string, onnx.ITensorProto>;

/** Returns other nodes for `operations`. It may include new `Constant` nodes. */
export type Rewrite = (operations: onnx.INodeProto[], constants: Constants) => onnx.INodeProto[];

export function getItem<Item>(items: Item[] | null | undefined, index: number): Item {
  const item = items?.at(index);
  if (item === undefined) throw new Error(`The model has no element at index ${index}`);
  return item;
}

/** Decodes the constant input of `node` at `index`, counting only its constant inputs. */
export function readConstant(node: onnx.INodeProto, constants: Constants, index: number) {
  const tensors = (node.input ?? []).flatMap(name => constants.get(name) ?? []);
  const {dims, rawData} = getItem(tensors, index);
  return {shape: (dims ?? []).map(Number), values: new Float32Array(new Uint8Array(rawData ?? []).buffer)};
}

export function createConstant(name: string, dims: number[], values: Float32Array): onnx.INodeProto {
  const tensor = {dims, dataType: DataType.FLOAT, rawData: new Uint8Array(values.buffer)};
  return {opType: 'Constant', output: [name], attribute: [{name: 'value', type: AttributeType.TENSOR, t: tensor}]};
}

export function createIntegerAttribute(name: string, value: number | number[]): onnx.IAttributeProto {
  return Array.isArray(value)
    ? {name, type: AttributeType.INTS, ints: value}
    : {name, type: AttributeType.INT, i: value};
}

function applyRewrite(nodes: onnx.INodeProto[], rewrite: Rewrite): onnx.INodeProto[] {
  const constantNodes = nodes.filter(node => node.opType === 'Constant');
  const constants: Constants = new Map(
    constantNodes.map(node => [getItem(node.output, 0), getItem(node.attribute, 0).t ?? {}]),
  );
  const operations = nodes.filter(node => node.opType !== 'Constant');
  const rewrittenNodes = rewrite(operations, constants);
  const usedNames = new Set(rewrittenNodes.flatMap(node => node.input ?? []));
  return [...constantNodes.filter(node => usedNames.has(getItem(node.output, 0))), ...rewrittenNodes];
}

/** Applies `rewrites` in order, and declares an input of bytes and an output of floats, both of any shape. */
export function rewriteModel(modelBytes: Uint8Array, rewrites: Rewrite[]): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  const declareTensors = (tensors: onnx.IValueInfoProto[] | null | undefined, elemType: number) =>
    tensors?.map(({name}) => ({name, type: {tensorType: {elemType}}}));
  const graph = {
    ...model.graph,
    node: rewrites.reduce(applyRewrite, model.graph?.node ?? []),
    input: declareTensors(model.graph?.input, DataType.UINT8),
    output: declareTensors(model.graph?.output, DataType.FLOAT),
  };
  return onnx.ModelProto.encode({...model, graph}).finish();
}
