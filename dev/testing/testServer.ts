import {createDependencies} from '@postnook/functions/createDependencies';
import {createOcrLabelExtractor} from '@postnook/functions/extraction/ocrLabelExtractor';
import {parseConfig} from '@postnook/functions/shared/config';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import {getAuth} from 'firebase-admin/auth';
import {buildOcrAssets} from '../../functions/scripts/ocr/buildOcrAssets';
import {FakeLabelExtractor} from '../FakeLabelExtractor';
import {FakePush} from '../FakePush';
import {getEmulatorApp} from '../functions/emulatorApp';
import {getLocalSettings} from '../functions/environment';
import {attachOutboxTrigger} from './outboxTrigger';
import {startSmtpInbox} from './smtpInbox';

type Settings = Partial<ReturnType<typeof getLocalSettings>>;

/** One for all servers of a process, because its worker threads last as long as the process. */
const ocrExtractor = createOcrLabelExtractor(buildOcrAssets);

/** Follows the real time until a test sets or advances it. */
function createTestClock() {
  let offsetMs = 0;
  let fixedTime: number | undefined;
  return {
    getTime: () => (fixedTime ?? Date.now()) + offsetMs,
    setTime(time: number) {
      fixedTime = time;
      offsetMs = 0;
    },
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Builds the production dependencies on the emulators, with a private inbox, clock, push recorder and log. */
export async function startTestServer(settings: Settings = {}, app = getEmulatorApp()) {
  const inbox = await startSmtpInbox();
  const config = parseConfig({...getLocalSettings(), SMTP_URL: inbox.url, ...settings});
  const production = createDependencies(app, config);
  const clock = createTestClock();
  const push = new FakePush();
  const extractor = new FakeLabelExtractor(ocrExtractor);
  const logs: string[] = [];
  const recordLog = (message: string, fields?: object) => void logs.push(`${message} ${JSON.stringify(fields ?? {})}`);

  const dependencies: Dependencies = {
    ...production,
    labelExtractor: extractor,
    pushGateway: push,
    logger: {info: recordLog, warn: recordLog, error: recordLog},
    getTime: clock.getTime,
    sleep: async durationMs => clock.advance(durationMs),
  };

  const trigger = attachOutboxTrigger(dependencies);

  async function stop() {
    trigger.disableTrigger();
    dependencies.mailer.close();
    await inbox.stop();
    await trigger.waitForDeliveries();
  }

  return {...trigger, dependencies, production, inbox, clock, push, extractor, logs, stop};
}

/** Keeps its documents in `projectId`, and its accounts in the default project, to which clients sign in. */
export async function startProjectServer(projectId: string, settings: Settings = {}) {
  const server = await startTestServer(settings, getEmulatorApp(projectId));
  server.dependencies.auth = getAuth(getEmulatorApp());
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
