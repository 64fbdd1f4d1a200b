import {networkInterfaces} from 'node:os';
import {setInterval} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {SCHEDULED_JOBS} from '@postnook/functions/features';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import QRCode from 'qrcode';
import {LOOPBACK_HOST, PORTS} from '../config';
import {createLocalDependencies} from '../functions/localDependencies';
import {SEED_LOGINS} from '../seed/logins';
import {seedDevData} from '../seed/seedMailroom';
import {SetupError, requireEmulatorTools, requireFreePorts} from './lib/prerequisites';
import {runScript} from './lib/processes';
import {buildDevFunctions, startEmulators, startExpo, startInbox} from './lib/services';

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(entries => entries ?? []);
  const lanAddress = addresses.find(({family, internal}) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new SetupError('--lan needs a network connection, and this computer has none.');
  return lanAddress.address;
}

async function printInstructions(lanHost: string | undefined): Promise<void> {
  const phoneUrl = `exp://${lanHost ?? LOOPBACK_HOST}:${PORTS.phone}`;
  const phoneNote = lanHost ? 'scan the code below' : 'a simulator; for a phone, run: npm run dev -- --lan';
  console.log(`
Postnook is running. Ctrl-C stops it.

  Browser preview  http://${LOOPBACK_HOST}:${PORTS.preview}
  Expo Go          ${phoneUrl} (${phoneNote})
  Mail inbox       http://${LOOPBACK_HOST}:${PORTS.inbox}
  Sample labels    dev/fixtures/labels (Scan, then the photo library button)
  Logs             .cache/logs
`);
  for (const {email, password, description} of Object.values(SEED_LOGINS)) {
    console.log(`  ${email.padEnd(22)}${password}  ${description}`);
  }
  if (lanHost) console.log(`\n${await QRCode.toString(phoneUrl, {type: 'terminal', small: true})}`);
}

/** The Functions emulator does not fire schedules, so this process runs every job once a minute. */
async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  for await (const jobs of setInterval(MINUTE_MS, SCHEDULED_JOBS)) {
    for (const job of jobs) await job.run(dependencies).catch(error => console.error(`Job ${job.name} failed:`, error));
  }
}

runScript(async () => {
  const {values: options} = parseArgs({options: {lan: {type: 'boolean'}}});
  const lanHost = options.lan ? findLanHost() : undefined;
  requireEmulatorTools();
  await requireFreePorts(Object.values(PORTS));

  console.log('Starting the emulators, the inbox and Expo…');
  const functionsDirectory = await buildDevFunctions(lanHost);
  await Promise.all([
    startEmulators({functionsDirectory, bindHost: lanHost ? '0.0.0.0' : LOOPBACK_HOST}),
    startInbox(),
    startExpo('preview'),
    startExpo('phone', lanHost),
  ]);

  console.log('Seeding…');
  const dependencies = createLocalDependencies(lanHost);
  const {recipients, itemCount} = await seedDevData(dependencies);
  console.log(`Seeded ${recipients.length} recipients and ${itemCount} packages.`);

  await printInstructions(lanHost);
  await runScheduledJobs(dependencies);
});
