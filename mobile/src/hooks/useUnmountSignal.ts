import {useEffect, useRef} from 'react';

/** Returns a function that creates the signal of one task, which is aborted when the caller unmounts. */
export function useUnmountSignal(): () => AbortSignal {
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  return () => {
    abortControllerRef.current = new AbortController();
    return abortControllerRef.current.signal;
  };
}
