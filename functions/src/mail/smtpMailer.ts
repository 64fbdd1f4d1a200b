import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

export function createSmtpMailer(smtpUrl: string): Mailer {
  const transport = createTransport({url: smtpUrl, pool: true});
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
    close: () => transport.close(),
  };
}
