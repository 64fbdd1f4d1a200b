import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {LOOPBACK_HOST} from '../config';

export interface ReceivedEmail extends ParsedMail {
  /** The envelope recipient. */
  address: string;
}

/**
 * An SMTP reply code, of which 250 accepts the message, or a whole reply. `lost` accepts the message, and disconnects
 * in place of the reply.
 */
type Reply = number | `${number} ${string}` | 'lost';

/** Returns the reply to a message to `address`. It may delay, to act as a slow server. */
export type ReplyPolicy = (address: string) => Reply | Promise<Reply>;

const ACCEPTED_REPLY_CODE = 250;
const UNKNOWN_MAILBOX_REPLY_CODE = 550;

function createReplyError(reply: Exclude<Reply, 'lost'>): Error {
  const defaultText = reply === UNKNOWN_MAILBOX_REPLY_CODE ? '5.1.1 No such user' : 'Refused';
  const text = typeof reply === 'string' ? reply.slice(reply.indexOf(' ') + 1) : defaultText;
  return Object.assign(new Error(text), {responseCode: parseInt(String(reply), 10)});
}

/** Starts a real SMTP server on a free loopback port, which keeps the messages that it accepts. */
export async function startSmtpInbox(options: SMTPServerOptions = {}) {
  const emails: ReceivedEmail[] = [];
  let getReplyCode: ReplyPolicy = () => ACCEPTED_REPLY_CODE;
  let isLoginRefused = false;
  const socketsByPort = new Map<number | undefined, Socket>();

  const server = new SMTPServer({
    authOptional: true,
    onAuth: ({username}, _session, reply) =>
      isLoginRefused ? reply(new Error('Wrong password')) : reply(null, {user: username}),
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, reply) {
      const address = session.envelope.rcptTo[0]?.address ?? '';
      Promise.all([simpleParser(stream, {keepCidLinks: true}), getReplyCode(address)]).then(([email, responseCode]) => {
        if (responseCode !== ACCEPTED_REPLY_CODE && responseCode !== 'lost') {
          return reply(createReplyError(responseCode));
        }
        emails.push({...email, address});
        if (responseCode === 'lost') socketsByPort.get(session.remotePort)?.destroy();
        else reply();
      }, reply);
    },
    ...options,
  });
  // A failed TLS handshake or a reset connection is the client's to report.
  server.on('error', () => {});
  const listener = server.listen(0, LOOPBACK_HOST);
  listener.on('connection', socket => socketsByPort.set(socket.remotePort, socket));
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    emails,
    getEmailsTo: (address: string) => emails.filter(email => email.address === address),
    setReplyPolicy(policy: ReplyPolicy) {
      getReplyCode = policy;
    },
    /** Answers 535 to a client that logs in. */
    setLoginRefused(isRefused: boolean) {
      isLoginRefused = isRefused;
    },
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
