import {randomUUID} from 'node:crypto';
import {createInterface} from 'node:readline/promises';
import {parseArgs} from 'node:util';
import {requestSignInCodeCallable, verifySignInCodeCallable} from '@postnook/domain/auth/callables';
import type {Callable, CallableRequest} from '@postnook/domain/shared/callable';
import {getCallablePath} from '@postnook/domain/shared/cloudFunctions';
import {emailSchema} from '@postnook/domain/shared/fields';
import {createOrganisationCallable} from '@postnook/domain/staff/callables';
/* eslint-disable @typescript-eslint/no-restricted-imports -- This command is a client of the deployed functions. */
import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, getAuth, signInWithCustomToken} from 'firebase/auth';
import {getFunctions, httpsCallableFromURL} from 'firebase/functions';
/* eslint-enable @typescript-eslint/no-restricted-imports */
import {z} from 'zod';

const USAGE = `Usage: npm run organisation:create -- <options>

Signs in as a support account with an e-mailed code, creates an organisation and invites its first admin.

  --functions-url  The functions' base URL, such as https://us-central1-<project id>.cloudfunctions.net
  --api-key        The Firebase project's web API key
  --support-email  Your support account (see "npm run support:grant")
  --name           The organisation's name
  --time-zone      Its IANA time zone, such as America/New_York
  --admin-name     The first admin's name
  --admin-email    The first admin's address
  --id             Optional: the id that an interrupted run printed, to finish that run`;

const requestFields = createOrganisationCallable.request.shape;
const optionsSchema = z.object({
  'functions-url': z.url({protocol: /^https?$/}).transform(url => url.replace(/\/$/, '')),
  'api-key': z.string().min(1),
  'support-email': emailSchema,
  name: requestFields.name,
  'time-zone': requestFields.timeZone,
  'admin-name': requestFields.adminName,
  'admin-email': requestFields.adminEmail,
  id: requestFields.organisationId.default(randomUUID),
});

function parseOptions() {
  const stringOptions = Object.keys(optionsSchema.shape).map(name => [name, {type: 'string'}] as const);
  const {data, error} = optionsSchema.safeParse(parseArgs({options: Object.fromEntries(stringOptions)}).values);
  if (error) throw new Error(`${z.prettifyError(error)}\n\n${USAGE}`);
  return data;
}

async function readLine(prompt: string): Promise<string> {
  const terminal = createInterface({input: process.stdin, output: process.stdout});
  const line = await terminal.question(prompt);
  terminal.close();
  return line.trim();
}

async function runCommand() {
  const options = parseOptions();
  const app = initializeApp({apiKey: options['api-key']});
  const auth = getAuth(app);
  // The Admin SDK, and so "npm run support:grant", reads this variable by itself. The client SDK does not.
  const emulatorHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (emulatorHost) connectAuthEmulator(auth, `http://${emulatorHost}`, {disableWarnings: true});

  async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
    contract: Callable<Callable['access'], Request, Response>,
    request: CallableRequest<typeof contract>,
  ) {
    const url = `${options['functions-url']}/${getCallablePath(contract.name)}`;
    const {data} = await httpsCallableFromURL(getFunctions(app), url)(request);
    return contract.response.parse(data);
  }

  const email = options['support-email'];
  await callFunction(requestSignInCodeCallable, {emailId: randomUUID(), email});
  const code = await readLine(`Enter the 6-digit code sent to ${email}: `);
  const {customToken} = await callFunction(verifySignInCodeCallable, {email, code});
  await signInWithCustomToken(auth, customToken);

  console.log(`Creating "${options.name}" with id ${options.id}`);
  const {delivery} = await callFunction(createOrganisationCallable, {
    organisationId: options.id,
    name: options.name,
    timeZone: options['time-zone'],
    adminName: options['admin-name'],
    adminEmail: options['admin-email'],
  });
  console.log(
    delivery === 'sent'
      ? `Created. The invitation was sent to ${options['admin-email']}.`
      : `Created, but the invitation to ${options['admin-email']} is not sent (${delivery}). Check the address and the log.`,
  );
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
