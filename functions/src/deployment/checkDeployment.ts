import {checkDeploymentCallable} from '@postnook/domain/deployment/callables';
import {AppError} from '@postnook/domain/shared/errors';
import {attemptAsync} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';
import {defineHandler} from '../shared/handler';

/** While this empty document exists, `checkDeployment` accepts `checkId` once. */
export function getCheckPermitReference(firestore: Firestore, checkId: string) {
  return firestore.collection('deployment').doc(`check-${checkId}`);
}

const formatError = (error: unknown) => (error === null ? null : String(error));

export const checkDeployment = defineHandler(
  checkDeploymentCallable,
  async ({auth, config, database, extractionTimeoutMs, labelExtractor, mailer}, _caller, {checkId, labelBase64}) => {
    const permit = await getCheckPermitReference(database.firestore, checkId).get();
    if (!permit.exists) throw new AppError('permission_denied', 'checkId names no permit document');
    await permit.ref.delete();

    const photo = Buffer.from(labelBase64, 'base64');
    const [[signingError], [smtpError], [readerError, reading]] = await Promise.all([
      attemptAsync(() => auth.createCustomToken('deployment-check')),
      attemptAsync(() => mailer.verifyConnection()),
      attemptAsync(() => labelExtractor.extractLabel(photo, AbortSignal.timeout(extractionTimeoutMs))),
    ]);
    return {
      signingError: formatError(signingError),
      smtpError: formatError(smtpError),
      readerError: formatError(readerError),
      labelValues: Object.values(reading?.fields ?? {}).map(({value}) => String(value)),
      pagesUrl: config.pagesUrl,
    };
  },
);
