/** The directory beside the functions' bundle that holds the files below. */
export const OCR_ASSET_DIRECTORY_NAME = 'ocr';

/** The files that `functions/scripts/ocr/buildOcrAssets.ts` writes. */
export const OCR_ASSET_NAMES = {
  detector: 'detector.onnx',
  directionClassifier: 'directionClassifier.onnx',
  recognizer: 'recognizer.onnx',
  /** One character a line, in the order of the recogniser's classes. The first line is empty: the CTC blank. */
  alphabet: 'alphabet.txt',
  worker: 'inferenceWorker.mjs',
} as const;
