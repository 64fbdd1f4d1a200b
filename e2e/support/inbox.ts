import {LOOPBACK_HOST, PORTS} from '@postnook/dev/config';
import {simpleParser, type ParsedMail} from 'mailparser';
import pWaitFor from 'p-wait-for';

const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}/api/email`;
const DELIVERY_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 250;

interface InboxEntry {
  id: string;
  to: {address: string}[];
}

async function fetchEmail({id}: InboxEntry): Promise<ParsedMail> {
  const response = await fetch(`${INBOX_URL}/${id}/source`);
  return simpleParser(await response.text());
}

/** Waits until the local inbox holds at least `minCount` e-mails to `address`, and returns all of them, oldest first. */
export async function waitForEmails(address: string, minCount = 1): Promise<ParsedMail[]> {
  async function fetchEntries(): Promise<InboxEntry[]> {
    const entries = (await (await fetch(INBOX_URL)).json()) as InboxEntry[];
    return entries.filter(entry => entry.to[0]?.address === address);
  }

  await pWaitFor(async () => (await fetchEntries()).length >= minCount, {
    interval: POLL_INTERVAL_MS,
    timeout: {milliseconds: DELIVERY_TIMEOUT_MS, message: `Fewer than ${minCount} e-mails reached ${address}`},
  });
  return Promise.all((await fetchEntries()).map(fetchEmail));
}
