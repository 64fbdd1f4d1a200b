/** The addresses of the local services. The app's dev entry points import this file, so it uses no Node API. */
export const PROJECT_ID = 'demo-postnook';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  smtp: 1025,
  inbox: 1080,
  preview: 8081,
  phone: 8082,
} as const;

export const PRIVACY_POLICY_URL = 'https://provider.example/privacy';
