import {readFile} from 'node:fs/promises';
import {onnx} from 'onnx-proto';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import {describe, expect, test} from 'vitest';
import {decodePhoto, openImage, renderImage} from '../image/grayImage';
import {fuseBlocks} from './fuseBlocks';
import {getAssetPath} from './models';

async function readAddressArea(height) {
  const photo = await decodePhoto(await readFile('dev/fixtures/a-ruiz-4b.jpg'));
  const {pixels} = await renderImage(openImage(photo).extract({left: 220, top: 470, width: 320, height}));
  const data = Float32Array.from([...pixels, ...pixels, ...pixels], level => level / 127.5 - 1);
  return new Tensor(data, [1, 3, height, 320]);
}

async function runModel(modelBytes, input) {
  const session = await InferenceSession.create(modelBytes, {intraOpNumThreads: 1});
  return Object.values(await session.run({x: input}))[0].data;
}

describe.each([
  ['ch_PP-OCRv4_rec_infer.onnx', 48],
  ['ch_PP-OCRv4_det_infer.onnx', 160],
])('%s', (fileName, inputHeight) => {
  test('gives the same probabilities after fusing', async () => {
    const model = await readFile(getAssetPath(fileName));
    const input = await readAddressArea(inputHeight);

    const [expected, actual] = await Promise.all([runModel(model, input), runModel(fuseBlocks(model), input)]);

    expect(actual.length).toBe(expected.length);
    expect(actual.every((probability, index) => Math.abs(probability - expected[index]) < 0.001)).toBe(true);
  });

  test('has no unfused hard swish left', async () => {
    const {graph} = onnx.ModelProto.decode(fuseBlocks(await readFile(getAssetPath(fileName))));

    expect(graph.node.filter(node => node.opType === 'Clip')).toEqual([]);
  });
});
