import path from 'node:path';
import {extractItemCallable} from '@postnook/domain/intake/callables';
import {
  DEDICATED_CALLABLE_NAMES,
  DEFAULT_FUNCTIONS_REGION,
  SHARED_FUNCTION_NAME,
} from '@postnook/domain/shared/cloudFunctions';
import {AppError} from '@postnook/domain/shared/errors';
import {partition} from 'es-toolkit';
import {onInit} from 'firebase-functions/core';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {HttpsError, onCall, onRequest, type CallableRequest} from 'firebase-functions/https';
import {defineInt, defineString} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {requiresAPI} from 'firebase-functions/v2';
import {EXTRACTION_RUNTIME_OPTIONS} from './extraction/runtimeOptions';
import {CALLABLE_HANDLERS, HTTP_HANDLERS, SCHEDULED_JOBS} from './features';
import {OUTBOX_TRIGGER_OPTIONS, handleOutboxWrite} from './outbox/outboxTrigger';
import {PARAMETER_NAMES, SECRET_NAMES, parseConfig} from './shared/config';
import type {Dependencies} from './shared/dependencies';
import type {CallableHandler, ScheduledJob} from './shared/handler';
import {convertToHttpsError} from './shared/httpsError';
import {runDueJobs} from './shared/runDueJobs';

/** The limit on CPU × instances of one function, which keeps it within a new project's Cloud Run quota. */
const MAX_VCPU_COUNT = 10;
/** Firebase's default of 60 seconds is shorter than a call to a slow mail server, and than some of the app's timeouts. */
const REQUEST_TIMEOUT_SECONDS = 300;
const JOB_TIMEOUT_SECONDS = 540;

const COMMON_OPTIONS = {
  region: defineString('FUNCTIONS_REGION', {default: DEFAULT_FUNCTIONS_REGION}),
  secrets: SECRET_NAMES,
  memory: '512MiB',
  cpu: 1,
  maxInstances: MAX_VCPU_COUNT,
  timeoutSeconds: REQUEST_TIMEOUT_SECONDS,
} as const;

/** `readRoster` parses a whole file in memory, and `putMedia` decodes photos. */
const SHARED_OPTIONS = {...COMMON_OPTIONS, memory: '1GiB', concurrency: 40} as const;

const READER_OPTIONS = {
  ...COMMON_OPTIONS,
  ...EXTRACTION_RUNTIME_OPTIONS,
  maxInstances: defineInt('READER_MAX_INSTANCES', {default: MAX_VCPU_COUNT / EXTRACTION_RUNTIME_OPTIONS.cpu}),
};

/** Makes a deployment fail on a missing or invalid setting, which `onInit` would report only at the first request. */
function requireSettings(): void {
  // The Firebase CLI checks that each declared parameter and secret has a value before it uploads anything.
  for (const name of PARAMETER_NAMES) defineString(name);
  // Only an instance has FUNCTION_TARGET. Cloud Run starts one during a deployment, and needs it to load.
  if (process.env.FUNCTION_TARGET) parseConfig(process.env);
}

/**
 * Returns every Cloud Function by its name. `createDependencies` runs at an instance's first request and not on
 * import, because the Firebase CLI imports this module without the settings.
 */
export function createFunctions(createDependencies: () => Dependencies) {
  requireSettings();
  // The Firebase CLI enables each required API during a deployment.
  requiresAPI('iamcredentials.googleapis.com', 'Signs the tokens for signing in by code');
  let dependencies: Dependencies;
  onInit(() => {
    dependencies = createDependencies();
  });

  async function runHandler(handler: CallableHandler, {auth, data}: CallableRequest) {
    try {
      return await handler.run(dependencies, auth && {...auth.token, uid: auth.uid}, data);
    } catch (error) {
      throw error instanceof AppError ? convertToHttpsError(error) : error;
    }
  }

  function createScheduledFunction(schedule: string, jobs: ScheduledJob[]) {
    const options = {...COMMON_OPTIONS, schedule, maxInstances: 1, timeoutSeconds: JOB_TIMEOUT_SECONDS};
    return onSchedule(options, ({scheduleTime}) => runDueJobs(dependencies, jobs, Date.parse(scheduleTime)));
  }

  const [dedicatedHandlers, sharedHandlers] = partition(CALLABLE_HANDLERS, ({contract}) =>
    DEDICATED_CALLABLE_NAMES.includes(contract.name),
  );

  const dedicatedFunctions = dedicatedHandlers.map(handler => {
    const options = handler.contract === extractItemCallable ? READER_OPTIONS : COMMON_OPTIONS;
    return [handler.contract.name, onCall(options, request => runHandler(handler, request))] as const;
  });

  const sharedFunction = onCall(SHARED_OPTIONS, request => {
    const name = path.posix.basename(request.rawRequest.path);
    const handler = sharedHandlers.find(({contract}) => contract.name === name);
    if (!handler) throw new HttpsError('not-found', `${SHARED_FUNCTION_NAME} has no callable named "${name}"`);
    return runHandler(handler, request);
  });

  const httpFunctions = HTTP_HANDLERS.map(handler => {
    const cloudFunction = onRequest(COMMON_OPTIONS, (request, response) =>
      handler.run(dependencies, request, response),
    );
    return [handler.name, cloudFunction] as const;
  });

  const sendEmail = onDocumentWritten({...COMMON_OPTIONS, ...OUTBOX_TRIGGER_OPTIONS}, ({params, data}) =>
    handleOutboxWrite(dependencies, {emailId: params.emailId, before: data?.before.data(), after: data?.after.data()}),
  );

  // Cloud Scheduler starts no run while the previous one lasts, so a long job must not share the minutely function.
  const [minutelyJobs, slowerJobs] = partition(SCHEDULED_JOBS, job => job.intervalMinutes === 1);

  return {
    ...Object.fromEntries([...dedicatedFunctions, ...httpFunctions]),
    [SHARED_FUNCTION_NAME]: sharedFunction,
    sendEmail,
    runMinutelyJobs: createScheduledFunction('* * * * *', minutelyJobs),
    runQuarterHourlyJobs: createScheduledFunction('*/15 * * * *', slowerJobs),
  };
}
