/** Cloud Functions options for a function that reads labels. docs/label-reading.md has the measurements behind them. */
export const EXTRACTION_RUNTIME_OPTIONS = {memory: '1GiB', cpu: 2, concurrency: 4} as const;

export const EXTRACTION_TIMEOUT_MS = 20_000;
