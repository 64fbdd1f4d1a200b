import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import type {PageToken} from '../shared/pageLinks';

export interface Page {
  /** The HTTP status; 200 by default. */
  status?: number;
  title: string;
  icon: LucideIcon;
  tone?: 'success' | 'warning' | 'danger';
  content: ReactNode;
}

/** One request to a page, whose token has a valid signature. */
export interface PageRequest {
  token: PageToken;
  organisation: Organisation;
  recipient: Recipient;
  /** The submitted fields of a POST. It is `null` for a GET, which must change nothing: mail scanners open links. */
  form: Record<string, string> | null;
  /** The `after` query parameter, which continues a list. */
  cursor: string | undefined;
}
