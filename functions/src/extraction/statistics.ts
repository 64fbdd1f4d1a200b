export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the nearest-rank quantile, or 0 for no values. */
export function computeQuantile(values: number[], fraction: number): number {
  return values.toSorted((left, right) => left - right)[Math.max(0, Math.ceil(fraction * values.length) - 1)] ?? 0;
}
