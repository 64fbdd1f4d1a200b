import {z} from 'zod';

/** The settings that are deployed through Secret Manager. */
export const SECRET_NAMES = ['SIGNING_SECRET', 'SMTP_URL'];

const SMTP_URL_HINT =
  'expected smtp://user:password@host:port, with / ? # % in the user or password written as %2F %3F %23 %25';

/** An unencoded delimiter ends the host early. The URL can still parse, with the real host after the delimiter. */
const HOST_AFTER_DELIMITER_PATTERN = /^smtps?:\/\/.*[/?#].*@/;

const environmentSchema = z.object({
  SIGNING_SECRET: z.string().min(32),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, error: SMTP_URL_HINT, abort: true})
    .refine(url => !HOST_AFTER_DELIMITER_PATTERN.test(url), SMTP_URL_HINT),
  MAIL_FROM_ADDRESS: z.email(),
  SUPPORT_EMAIL: z.email(),
  PAGES_URL: z.url({protocol: /^https?$/}),
});

/** The settings that are deployed from a `.env` file. */
export const PARAMETER_NAMES = Object.keys(environmentSchema.shape).filter(name => !SECRET_NAMES.includes(name));

export interface Config {
  /** Signs e-mail links and keys the HMAC of stored codes. */
  signingSecret: string;
  smtpUrl: string;
  mailFromAddress: string;
  supportEmail: string;
  /** The public URL of the `pages` function. */
  pagesUrl: string;
}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(issue => `${issue.path.join('.')} (${issue.message})`);
    throw new Error(`Missing or invalid configuration: ${problems.join(', ')}`);
  }
  return {
    signingSecret: data.SIGNING_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFromAddress: data.MAIL_FROM_ADDRESS,
    supportEmail: data.SUPPORT_EMAIL,
    pagesUrl: data.PAGES_URL,
  };
}
