import {initializeApp, type App} from 'firebase-admin/app';

/** Returns an Admin SDK app for `projectId` on the operator's Application Default Credentials. */
export function initializeOperatorApp(projectId: string): App {
  // Authentication's API answers 403 to user credentials without a quota project. The SDK sends this variable as one.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT ||= projectId;
  return initializeApp({projectId}, projectId);
}
