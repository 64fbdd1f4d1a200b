import type {UnreadableDocumentError} from '@postnook/domain/migrations/parseDocument';
import * as Sentry from '@sentry/react-native';

/** Any other error's message can quote a name or an address. This one's holds only an id and field names. */
const SAFE_ERROR_TYPE: UnreadableDocumentError['name'] = 'UnreadableDocumentError';

/** Keeps error types and stack traces. */
export function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {user, request, breadcrumbs, extra, message, ...rest} = event;
  const exceptions = event.exception?.values?.map(exception =>
    exception.type === SAFE_ERROR_TYPE ? exception : {...exception, value: undefined},
  );
  const device = {...event.contexts?.device, name: undefined};
  return {...rest, contexts: {...event.contexts, device}, exception: {values: exceptions}};
}

/** Starts Sentry and returns the function that reports a handled error. Without a `dsn`, nothing is reported. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return () => undefined;
  // `release` is left to the SDK, whose default is the name that the build uploads its source maps under.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return error => void Sentry.captureException(error);
}
