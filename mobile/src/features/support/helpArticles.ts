import type {LucideIcon} from 'lucide-react-native';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eraser from 'lucide-react-native/icons/eraser';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Route from 'lucide-react-native/icons/route';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type {support} from '@app/i18n/en/support';
import type {Tone} from '@app/theme/themes';

export interface HelpArticle {
  /** The key of the article's text, which is bundled with the app. */
  id: keyof typeof support.articles;
  icon: LucideIcon;
  tone: Tone;
}

export const HELP_ARTICLES: HelpArticle[] = [
  {id: 'signIn', icon: KeyRound, tone: 'accent'},
  {id: 'scanning', icon: ScanLine, tone: 'info'},
  {id: 'matching', icon: UserSearch, tone: 'danger'},
  {id: 'pickup', icon: PackageCheck, tone: 'success'},
  {id: 'outbound', icon: Truck, tone: 'info'},
  {id: 'shelves', icon: Rows3, tone: 'info'},
  {id: 'clearOut', icon: BrushCleaning, tone: 'warning'},
  {id: 'people', icon: Users, tone: 'accent'},
  {id: 'requests', icon: Inbox, tone: 'indigo'},
  {id: 'record', icon: FileText, tone: 'info'},
  {id: 'email', icon: MailWarning, tone: 'warning'},
  {id: 'offline', icon: CloudOff, tone: 'neutral'},
  {id: 'mailrooms', icon: Warehouse, tone: 'indigo'},
  {id: 'reports', icon: FileChartColumn, tone: 'accent'},
  {id: 'transfers', icon: Route, tone: 'warning'},
  {id: 'roster', icon: FileSpreadsheet, tone: 'success'},
  {id: 'erasure', icon: Eraser, tone: 'danger'},
];
