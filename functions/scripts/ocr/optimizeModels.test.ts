import {readFile} from 'node:fs/promises';
import {chunk, range} from 'es-toolkit';
import {onnx} from 'onnx-proto';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import {describe, expect, test} from 'vitest';
import {decodePhoto, openImage, renderImage} from '../../src/extraction/image/grayImage';
import {readStockAsset} from './buildOcrAssets';
import {optimizeDetector, optimizeDirectionClassifier, optimizeRecognizer} from './optimizeModels';

const RECOGNIZER_FILE_NAME = 'ch_PP-OCRv4_rec_infer.onnx';
const STOCK_CLASS_COUNT = 6625;
const WIDTH = 192;

async function readAddressArea(height) {
  const photo = await decodePhoto(await readFile('dev/fixtures/a-ruiz-4b.jpg'));
  return (await renderImage(openImage(photo).extract({left: 220, top: 470, width: WIDTH, height}))).pixels;
}

async function runModel(modelBytes, input) {
  const session = await InferenceSession.create(modelBytes, {intraOpNumThreads: 1});
  return Object.values(await session.run({x: input}))[0];
}

async function runStockModel(modelBytes, height) {
  const pixels = await readAddressArea(height);
  const data = Float32Array.from([...pixels, ...pixels, ...pixels], level => level / 127.5 - 1);
  return runModel(modelBytes, new Tensor(data, [1, 3, height, WIDTH]));
}

async function runOptimizedModel(modelBytes, height) {
  return runModel(modelBytes, new Tensor(Uint8Array.from(await readAddressArea(height)), [1, 1, height, WIDTH]));
}

test.each([
  [RECOGNIZER_FILE_NAME, model => optimizeRecognizer(model, range(STOCK_CLASS_COUNT)), 48],
  ['ch_PP-OCRv4_det_infer.onnx', optimizeDetector, 160],
  ['ch_ppocr_mobile_v2.0_cls_infer.onnx', optimizeDirectionClassifier, 48],
])('%s gives the same probabilities after optimising', async (fileName, optimizeModel, height) => {
  const model = await readStockAsset(fileName);

  const expected = await runStockModel(model, height);
  const actual = await runOptimizedModel(optimizeModel(model), height);

  expect(actual.dims).toEqual(expected.dims);
  expect(actual.data.every((probability, index) => Math.abs(probability - expected.data[index]) < 0.001)).toBe(true);
});

describe('the optimised recogniser', () => {
  test('keeps the ratio between the probabilities of the selected classes', async () => {
    const model = await readStockAsset(RECOGNIZER_FILE_NAME);
    const [expected] = chunk([...(await runStockModel(model, 48)).data], STOCK_CLASS_COUNT);

    const {data: actual} = await runOptimizedModel(optimizeRecognizer(model, [0, 6624]), 48);

    expect(Math.log(actual[1] / actual[0])).toBeCloseTo(Math.log(expected[6624] / expected[0]), 2);
  });

  test('accepts a line 32 pixels high', async () => {
    const model = optimizeRecognizer(await readStockAsset(RECOGNIZER_FILE_NAME), [0, 1, 2]);

    expect((await runOptimizedModel(model, 32)).dims).toEqual([1, 24, 3]);
  });

  test('has no unfused hard swish left', async () => {
    const {graph} = onnx.ModelProto.decode(optimizeRecognizer(await readStockAsset(RECOGNIZER_FILE_NAME), [0]));

    expect(graph.node.filter(node => node.opType === 'Clip')).toEqual([]);
  });
});
