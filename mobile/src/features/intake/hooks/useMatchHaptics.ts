import {useEffect, useRef} from 'react';
import {playHaptic} from '@app/utils/haptics';
import {needsAttention, type BatchEntry} from '../batchEntries';

/** Signals each reading's result as it arrives, so that staff need not watch the tray. */
export function useMatchHaptics(entries: BatchEntry[]): void {
  const readingIdsRef = useRef(new Set<string>());
  useEffect(() => {
    const finishedEntries = entries.filter(({id, state}) => readingIdsRef.current.has(id) && state !== 'reading');
    if (finishedEntries.some(needsAttention)) playHaptic('failure');
    else if (finishedEntries.some(({state}) => state === 'matched')) playHaptic('success');
    readingIdsRef.current = new Set(entries.filter(({state}) => state === 'reading').map(({id}) => id));
  }, [entries]);
}
