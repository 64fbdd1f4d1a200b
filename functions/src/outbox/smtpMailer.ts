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

declare module 'nodemailer' {
  interface SendMailOptions {
    /** Called once the connection has read the whole message. A server cannot accept it earlier. */
    onTransmitted?: () => void;
  }
}

export function createSmtpMailer(smtpUrl: string): Mailer {
  const transport = createTransport(getTransportOptions(smtpUrl));
  // nodemailer reports a connection that breaks before the message and one that breaks after it with the same error.
  transport.use('stream', ({message, data}, done) => {
    message.processFunc(stream => stream.once('end', () => data.onTransmitted?.()));
    done();
  });

  return {
    async sendMail(message) {
      let isTransmitted = false;
      await transport.sendMail({...message, onTransmitted: () => (isTransmitted = true)}).catch(error => {
        throw Object.assign(error, {isTransmitted});
      });
    },
    async verifyConnection() {
      await transport.verify();
    },
    close: () => transport.close(),
  };
}
