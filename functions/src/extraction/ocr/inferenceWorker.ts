// Runs in a worker thread: onnxruntime-node blocks the thread that calls it until the network has finished.
import {InferenceSession, Tensor} from 'onnxruntime-node';
import {move, transferableSymbol, valueSymbol} from 'piscina';
import type {GrayImage} from '../image/grayImage';

export interface InferenceTask {
  modelPath: string;
  threadCount: number;
  image: GrayImage;
}

const sessionsByModelPath = new Map<string, Promise<InferenceSession>>();

function getSession(modelPath: string, threadCount: number): Promise<InferenceSession> {
  const session =
    sessionsByModelPath.get(modelPath) ??
    InferenceSession.create(modelPath, {
      intraOpNumThreads: threadCount,
      // A memory pattern is cached for each input shape, and nearly every line has its own.
      enableMemPattern: false,
      // A thread that spins while it waits takes its core from the other workers.
      extra: {session: {intra_op: {allow_spinning: '0'}}},
    });
  sessionsByModelPath.set(modelPath, session);
  return session;
}

/** Runs the network on the image, and transfers its flattened output to the main thread. */
export default async function runInference({modelPath, threadCount, image}: InferenceTask) {
  const session = await getSession(modelPath, threadCount);
  const input = new Tensor(image.pixels, [1, 1, image.height, image.width]);
  const [output] = Object.values(await session.run({x: input}));
  if (!(output?.data instanceof Float32Array)) throw new Error(`Model ${modelPath} returned no float32 tensor`);
  // The input is transferred too, which frees it now: this thread allocates too little to collect garbage often.
  return move({[valueSymbol]: output.data, [transferableSymbol]: [output.data.buffer, image.pixels.buffer]});
}
