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

interface HelpSection {
  id: keyof typeof support.sections;
  articles: HelpArticle[];
}

export const HELP_SECTIONS: HelpSection[] = [
  {
    id: 'problems',
    articles: [
      {id: 'signIn', icon: KeyRound, tone: 'accent'},
      {id: 'email', icon: MailWarning, tone: 'warning'},
      {id: 'record', icon: FileText, tone: 'info'},
      {id: 'offline', icon: CloudOff, tone: 'neutral'},
    ],
  },
  {
    id: 'desk',
    articles: [
      {id: 'scanning', icon: ScanLine, tone: 'info'},
      {id: 'matching', icon: UserSearch, tone: 'danger'},
      {id: 'pickup', icon: PackageCheck, tone: 'success'},
      {id: 'requests', icon: Inbox, tone: 'indigo'},
      {id: 'outbound', icon: Truck, tone: 'info'},
      {id: 'people', icon: Users, tone: 'accent'},
    ],
  },
  {
    id: 'shelves',
    articles: [
      {id: 'shelves', icon: Rows3, tone: 'info'},
      {id: 'clearOut', icon: BrushCleaning, tone: 'warning'},
      {id: 'transfers', icon: Route, tone: 'warning'},
    ],
  },
  {
    id: 'admin',
    articles: [
      {id: 'roster', icon: FileSpreadsheet, tone: 'success'},
      {id: 'mailrooms', icon: Warehouse, tone: 'indigo'},
      {id: 'reports', icon: FileChartColumn, tone: 'accent'},
      {id: 'erasure', icon: Eraser, tone: 'danger'},
    ],
  },
];
