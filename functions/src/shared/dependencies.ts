import type {PushGateway} from '@postnook/domain/alerts/pushGateway';
import type {Auth} from 'firebase-admin/auth';
import type {LabelExtractor} from '../extraction/labelExtractor';
import type {ServerMediaStore} from '../media/serverMediaStore';
import type {EmailKind} from '../outbox/emailKind';
import type {Mailer} from '../outbox/mailer';
import type {Config} from './config';
import type {Database} from './database';

interface Logger {
  info(message: string, fields?: object): void;
  warn(message: string, fields?: object): void;
  error(message: string, fields?: object): void;
}

/** Everything that a handler needs from outside. An entry point or a test builds it. */
export interface Dependencies {
  config: Config;
  database: Database;
  auth: Auth;
  mediaStore: ServerMediaStore;
  labelExtractor: LabelExtractor;
  mailer: Mailer;
  emailKinds: EmailKind[];
  pushGateway: Pick<PushGateway, 'send'>;
  logger: Logger;
  getTime: () => number;
  sleep: (durationMs: number) => Promise<void>;
  extractionTimeoutMs: number;
  deliveryTimeoutMs: number;
}
