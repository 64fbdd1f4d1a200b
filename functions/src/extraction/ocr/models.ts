import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {range} from 'es-toolkit';
import type {GrayImage} from '../image/grayImage';
import {scoreWord} from '../patterns/lexicon';
import {EXTRACTION_RUNTIME_OPTIONS} from '../runtimeOptions';
import {OCR_ASSET_NAMES} from './assetNames';
import {createTextDecoder, type DecodedText} from './decodeText';
import type {InferenceTask} from './inferenceWorker';

const CORE_COUNT = EXTRACTION_RUNTIME_OPTIONS.cpu;
/** How many lines of one photo to submit at a time. More would only delay other photos, and an abort. */
export const LINE_CONCURRENCY = 2 * CORE_COUNT;
const WARM_UP_EDGE_PIXELS = 64;

/** Runs a network on one image and returns its output tensor, flattened. */
export type Model = (image: GrayImage) => Promise<Float32Array>;

export interface OcrModels {
  /** Outputs, for each pixel, the probability that it lies in the core of a text line. */
  detector: Model;
  /** Outputs the probabilities that a line is upright and that it is upside down. */
  directionClassifier: Model;
  /** Outputs, for each step along a line, the probability of each character. */
  recognizer: Model;
  decodeText(recognizerOutput: Float32Array): DecodedText;
}

/**
 * Starts the worker threads that run the networks in `assetDirectory`. A worker loads a network at its first use, and
 * does not keep the process alive while it is idle.
 */
export async function loadOcrModels(assetDirectory: string): Promise<OcrModels> {
  const {Piscina} = await import('piscina');
  const getAssetPath = (name: keyof typeof OCR_ASSET_NAMES) => path.join(assetDirectory, OCR_ASSET_NAMES[name]);
  const alphabet = await readFile(getAssetPath('alphabet'), 'utf8');
  const createPool = (workerCount: number, concurrentTasksPerWorker: number) =>
    new Piscina<InferenceTask, Float32Array>({
      filename: getAssetPath('worker'),
      minThreads: workerCount,
      maxThreads: workerCount,
      concurrentTasksPerWorker,
      // The worker is plain JavaScript, so it needs none of the main thread's loaders.
      execArgv: [],
      // A worker allocates little but large tensors, which a small heap frees sooner.
      resourceLimits: {maxYoungGenerationSizeMb: 2},
    });

  // One detection divides well between cores and needs the most memory, so a single worker runs it on all of them.
  const photoPool = createPool(1, 1);
  // A line does not, so each core has a worker. Its second task keeps it busy while the main thread is occupied.
  const linePool = createPool(CORE_COUNT, LINE_CONCURRENCY / CORE_COUNT);
  return {
    detector: image => photoPool.run({modelPath: getAssetPath('detector'), threadCount: CORE_COUNT, image}),
    directionClassifier: image => linePool.run({modelPath: getAssetPath('directionClassifier'), threadCount: 1, image}),
    recognizer: image => linePool.run({modelPath: getAssetPath('recognizer'), threadCount: 1, image}),
    decodeText: createTextDecoder(alphabet.split('\n')),
  };
}

/** Runs each network on a blank image in every worker, and scores one word, which loads the lexicon. */
export async function warmUpModels({detector, directionClassifier, recognizer}: OcrModels): Promise<void> {
  const image = {
    pixels: new Uint8Array(WARM_UP_EDGE_PIXELS ** 2),
    width: WARM_UP_EDGE_PIXELS,
    height: WARM_UP_EDGE_PIXELS,
  };
  const runInEachWorker = (model: Model) => Promise.all(range(CORE_COUNT).map(() => model(image)));
  await Promise.all([detector(image), runInEachWorker(recognizer)]);
  await runInEachWorker(directionClassifier);
  scoreWord('Name');
}

/** Returns models that reject once `signal` has aborted. All slow work is model runs, and each of them is short. */
export function bindAbortSignal(models: OcrModels, signal: AbortSignal): OcrModels {
  const bindModel =
    (model: Model): Model =>
    async image => {
      signal.throwIfAborted();
      return model(image);
    };
  return {
    ...models,
    detector: bindModel(models.detector),
    directionClassifier: bindModel(models.directionClassifier),
    recognizer: bindModel(models.recognizer),
  };
}
