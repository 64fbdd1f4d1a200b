import type {LiveSource} from '@app/firebase/documents';

/** Listens until a value satisfies `isExpected`. */
export function waitForValue<Value>(source: LiveSource<Value>, isExpected: (value: Value) => boolean = () => true) {
  return new Promise<Value>((resolve, reject) => {
    const unsubscribe = source(value => {
      if (!isExpected(value)) return;
      unsubscribe();
      resolve(value);
    }, reject);
  });
}
