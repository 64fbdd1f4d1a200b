import {initializeApp, type FirebaseApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseSettings extends FirebaseOptions {
  functionsRegion: string;
}

export function createFirebaseClient(
  {functionsRegion, ...options}: FirebaseSettings,
  persistence: Persistence,
  name?: string,
): FirebaseClient {
  const app = initializeApp(options, name);
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
