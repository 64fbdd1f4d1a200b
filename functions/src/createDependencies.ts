import {setTimeout} from 'node:timers/promises';
import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {createFirestorePushGateway} from './alerts/firestorePushGateway';
import {EMAIL_KINDS} from './emailKinds';
import {createOcrLabelExtractor} from './extraction/ocrLabelExtractor';
import {EXTRACTION_TIMEOUT_MS} from './extraction/runtimeOptions';
import {createFirestoreMediaStore} from './media/firestoreMediaStore';
import {createSmtpMailer} from './outbox/smtpMailer';
import {DELIVERY_TIMEOUT_MS} from './outbox/waitForDelivery';
import type {Config} from './shared/config';
import {createDatabase} from './shared/database';
import type {Dependencies} from './shared/dependencies';

/** Builds the production implementation of every dependency. */
export function createDependencies(app: App, config: Config): Dependencies {
  const database = createDatabase(getFirestore(app));
  return {
    config,
    database,
    auth: getAuth(app),
    mediaStore: createFirestoreMediaStore(database.firestore, Date.now),
    labelExtractor: createOcrLabelExtractor(),
    mailer: createSmtpMailer(config.smtpUrl),
    emailKinds: EMAIL_KINDS,
    pushGateway: createFirestorePushGateway(database, Date.now),
    logger,
    getTime: Date.now,
    sleep: setTimeout,
    extractionTimeoutMs: EXTRACTION_TIMEOUT_MS,
    deliveryTimeoutMs: DELIVERY_TIMEOUT_MS,
  };
}
