import type {SendMailOptions} from 'nodemailer';

export interface Mailer {
  /** Resolves when the SMTP server has accepted the message. sendError.ts interprets its errors. */
  sendMail(message: SendMailOptions): Promise<void>;
  /** Connects and logs in, and sends nothing. */
  verifyConnection(): Promise<void>;
  close(): void;
}
