import {extractItemCallable} from '@postnook/domain/intake/callables';
import {useEffect} from 'react';
import {useRuntime} from './contexts';

/** Starts the label reader on the server when a camera opens, so that the first photo does not wait for its start. */
export function useReaderWarmUp(): void {
  const {backend} = useRuntime();
  useEffect(() => {
    // After a failure the first photo starts the reader, and reports its own errors.
    backend.call(extractItemCallable, {warmUp: true}).catch(() => undefined);
  }, [backend]);
}
