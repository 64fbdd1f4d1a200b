import {AppError} from '@postnook/domain/shared/errors';
import {onInit} from 'firebase-functions/core';
import {onCall, onRequest} from 'firebase-functions/https';
import {defineString} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {CALLABLE_HANDLERS, HTTP_HANDLERS, SCHEDULED_JOBS} from './features';
import {PARAMETER_NAMES, SECRET_NAMES, parseConfig} from './shared/config';
import type {Dependencies} from './shared/dependencies';
import {convertToHttpsError} from './shared/httpsError';

/** Firebase's default of 60 seconds is shorter than a call to a slow mail server, and than some of the app's timeouts. */
const REQUEST_TIMEOUT_SECONDS = 300;
const JOB_TIMEOUT_SECONDS = 540;
const COMMON_OPTIONS = {
  secrets: SECRET_NAMES,
  memory: '512MiB',
  maxInstances: 20,
  timeoutSeconds: REQUEST_TIMEOUT_SECONDS,
} as const;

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
  let dependencies: Dependencies;
  onInit(() => {
    dependencies = createDependencies();
  });

  const callables = CALLABLE_HANDLERS.map(handler => {
    const cloudFunction = onCall({...COMMON_OPTIONS, ...handler.options}, async ({auth, data}) => {
      try {
        return await handler.run(dependencies, auth && {...auth.token, uid: auth.uid}, data);
      } catch (error) {
        throw error instanceof AppError ? convertToHttpsError(error) : error;
      }
    });
    return [handler.contract.name, cloudFunction] as const;
  });

  const httpFunctions = HTTP_HANDLERS.map(handler => {
    const cloudFunction = onRequest(COMMON_OPTIONS, (request, response) =>
      handler.run(dependencies, request, response),
    );
    return [handler.name, cloudFunction] as const;
  });

  const scheduledFunctions = SCHEDULED_JOBS.map(job => {
    const schedule = `every ${job.intervalMinutes} minutes`;
    const options = {...COMMON_OPTIONS, schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS};
    return [job.name, onSchedule(options, () => job.run(dependencies))] as const;
  });

  return Object.fromEntries([...callables, ...httpFunctions, ...scheduledFunctions]);
}
