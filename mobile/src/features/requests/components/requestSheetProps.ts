import type {ActionRequest} from '@postnook/domain/requests/actionRequest';

export interface RequestSheetProps {
  request: ActionRequest;
  isVisible: boolean;
  onClose: () => void;
}
