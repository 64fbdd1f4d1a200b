import type {PropsWithChildren} from 'react';
import {useIsUpdateRequired} from '../hooks/useIsUpdateRequired';
import {UpdateScreen} from '../screens/UpdateScreen';

/** Unmounting its children stops every listener and upload. The session and the queued photos stay. */
export function UpdateGate({children}: PropsWithChildren) {
  return useIsUpdateRequired() ? <UpdateScreen /> : children;
}
