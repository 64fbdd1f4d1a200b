import {MINUTE_MS} from '@postnook/domain/shared/time';
import {useEffect, useState} from 'react';

/** The current time, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
