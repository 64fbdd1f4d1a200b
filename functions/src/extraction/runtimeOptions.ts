/** Cloud Functions options for a function that reads labels. docs/label-reading.md has the measurements behind them. */
export const EXTRACTION_RUNTIME_OPTIONS = {memory: '1GiB', cpu: 2, concurrency: 4} as const;

/**
 * Makes glibc return each freed buffer of 256 KiB or more to the system. By default it raises this threshold as far as
 * 32 MiB, and each thread then keeps the memory of its largest images. It is read when the process starts.
 */
export const ALLOCATOR_ENVIRONMENT = {MALLOC_MMAP_THRESHOLD_: '262144'};

export const EXTRACTION_TIMEOUT_MS = 20_000;
