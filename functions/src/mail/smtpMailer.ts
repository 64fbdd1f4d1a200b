import {SECOND_MS} from '@postnook/domain/shared/time';
import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** A query parameter of `smtpUrl`, such as `?maxConnections=2`, overrides the option of the same name. */
export function getTransportOptions(smtpUrl: string) {
  return {
    url: smtpUrl,
    pool: true,
    maxConnections: 5,
    // E-mails carry codes and signed links, so a server that does not offer STARTTLS gets nothing.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname),
    dnsTimeout: 10 * SECOND_MS,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 30 * SECOND_MS,
    // The outbox does the retrying, with backoff.
    maxRequeues: 0,
    disableFileAccess: true,
    disableUrlAccess: true,
  } as const;
}

export function createSmtpMailer(smtpUrl: string): Mailer {
  const transport = createTransport(getTransportOptions(smtpUrl));
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
    close: () => transport.close(),
  };
}
