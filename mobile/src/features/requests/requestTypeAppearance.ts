import type {RequestType} from '@postnook/domain/requests/actionRequest';
import type {LucideIcon} from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Forward from 'lucide-react-native/icons/forward';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import type {Tone} from '@app/theme/themes';

export const REQUEST_TYPE_APPEARANCE: Record<RequestType, {tone: Tone; icon: LucideIcon}> = {
  hold: {tone: 'indigo', icon: Pause},
  forward: {tone: 'info', icon: Forward},
  snap_send: {tone: 'accent', icon: Camera},
  discard: {tone: 'danger', icon: Trash},
};
