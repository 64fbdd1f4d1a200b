import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {CloseItemSheet} from './CloseItemSheet';
import {DeclineSheet} from './DeclineSheet';

export type SheetAction = 'complete' | 'decline';

interface ResolutionSheetsProps {
  request: ActionRequest;
  /** The action whose sheet shows, or `null` while none does. */
  action: SheetAction | null;
  onClose: () => void;
}

export function ResolutionSheets({request, action, onClose}: ResolutionSheetsProps) {
  const {type} = request;
  const completionProps = {request, isVisible: action === 'complete', onClose};
  return (
    <>
      <DeclineSheet request={request} isVisible={action === 'decline'} onClose={onClose} />
      {(type === 'forward' || type === 'discard') && <CloseItemSheet type={type} {...completionProps} />}
    </>
  );
}
