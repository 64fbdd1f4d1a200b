import type {Item} from '@postnook/domain/items/item';
import type {ItemStatus} from '@postnook/domain/items/status';
import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Forward from 'lucide-react-native/icons/forward';
import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useTranslation} from 'react-i18next';
import {Pill} from '@app/components/primitives/pill';
import {useMembership} from '@app/hooks/contexts';
import type {Tone} from '@app/theme/themes';
import {formatDate} from '@app/utils/format';

export const STATUS_APPEARANCE: Record<ItemStatus, {tone: Tone; icon: LucideIcon}> = {
  unmatched: {tone: 'danger', icon: UserSearch},
  awaiting_notification: {tone: 'warning', icon: Bell},
  awaiting_pickup: {tone: 'info', icon: Package},
  held: {tone: 'indigo', icon: Pause},
  draft: {tone: 'accent', icon: Clock},
  picked_up: {tone: 'success', icon: CircleCheck},
  sent: {tone: 'success', icon: Truck},
  forwarded: {tone: 'neutral', icon: Forward},
  discarded: {tone: 'neutral', icon: Trash},
  returned: {tone: 'neutral', icon: Undo2},
  voided: {tone: 'neutral', icon: CircleX},
};

export function useStatusLabel({status, holdUntil}: Pick<Item, 'status' | 'holdUntil'>): string {
  const {t} = useTranslation();
  const {timeZone} = useMembership().organisation;
  return status === 'held' && holdUntil
    ? t('common.status.heldUntil', {date: formatDate(holdUntil, timeZone)})
    : t(`common.status.${status}`);
}

export function StatusPill({item}: {item: Pick<Item, 'status' | 'holdUntil'>}) {
  return <Pill {...STATUS_APPEARANCE[item.status]} label={useStatusLabel(item)} />;
}
