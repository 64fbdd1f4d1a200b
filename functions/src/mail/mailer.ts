import type {SendMailOptions} from 'nodemailer';

export interface Mailer {
  /** Resolves when the SMTP server has accepted the message. */
  sendMail(message: SendMailOptions): Promise<void>;
  close(): void;
}
