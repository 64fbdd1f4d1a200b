import type {ItemCommand} from '@postnook/domain/items/itemCommands';
import type {LucideIcon} from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import UserPen from 'lucide-react-native/icons/user-pen';
import {STATUS_APPEARANCE} from '@app/components/mailroom/status-pill';

export const COMMAND_ICONS: Record<ItemCommand, LucideIcon> = {
  set_recipient: STATUS_APPEARANCE.unmatched.icon,
  change_recipient: UserPen,
  notify: Send,
  resend: Send,
  tell_in_person: MessageCircle,
  pick_up: PackageCheck,
  hold: STATUS_APPEARANCE.held.icon,
  release: Play,
  move: ArrowRightLeft,
  transfer: Route,
  forward: STATUS_APPEARANCE.forwarded.icon,
  discard: STATUS_APPEARANCE.discarded.icon,
  return_to_sender: STATUS_APPEARANCE.returned.icon,
  remove: STATUS_APPEARANCE.voided.icon,
  mark_sent: STATUS_APPEARANCE.sent.icon,
  log_again: RotateCcw,
  send_record: FileText,
};
