import {FUNCTIONS_REGION, LOOPBACK_HOST, PORTS, PROJECT_ID} from '../config';

/** Points the Admin SDK at the emulators, and stops it from looking for a metadata server. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function getFunctionUrl(name: string, host: string = LOOPBACK_HOST, port: number = PORTS.functions): string {
  return `http://${host}:${port}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}

/** The settings that only the Firebase CLI reads. */
export const DEPLOYMENT_SETTINGS = {FUNCTIONS_REGION, READER_MAX_INSTANCES: '1'};

/** The functions' configuration for local use. `host` is the address that links in e-mails lead to. */
export function getLocalSettings(host: string = LOOPBACK_HOST) {
  return {
    SIGNING_SECRET: 'local-signing-secret-for-the-emulators-only',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    MAIL_FROM_ADDRESS: 'mailroom@postnook.example',
    SUPPORT_EMAIL: 'support@postnook.example',
    PAGES_URL: getFunctionUrl('pages', host),
  };
}
