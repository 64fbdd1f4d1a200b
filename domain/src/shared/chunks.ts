/** Splits `values`, in order, into lists of at most `maxLength`. */
export function splitIntoChunks<Value>(values: Value[], maxLength: number): Value[][] {
  return Array.from({length: Math.ceil(values.length / maxLength)}, (_, index) =>
    values.slice(index * maxLength, (index + 1) * maxLength),
  );
}
