import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {sum} from 'es-toolkit';
import {FieldPath} from 'firebase-admin/firestore';
import {readDataVersion} from '../shared/dataVersion';
import {readRecipient, writeRecipient} from '../recipients/recipientWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import {getErasureJobs, type ErasureJob} from './erasureJob';
import {listErasureSteps, type ErasureStep} from './erasureSteps';

/** An erasure that has advanced within this time still has a phone continuing it. */
const ABANDONMENT_TIMEOUT_MS = 2 * MINUTE_MS;
/** Within the scheduled function's timeout. The next run continues. */
const JOB_DURATION_MS = 6 * MINUTE_MS;

/** A step ends with a page that is not full, so an empty query has one page too. */
async function countPages(steps: ErasureStep[]): Promise<number> {
  const pageCounts = await Promise.all(
    steps.map(async ({query, pageSize}) => Math.floor((await query.count().get()).data().count / pageSize) + 1),
  );
  return sum(pageCounts);
}

function finishErasure(dependencies: Dependencies, {id, orgId}: ErasureJob): Promise<void> {
  const {database} = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, id);
    // Phones delete their cached copies when they see this change.
    writeRecipient(dependencies, transaction, {...recipient, isErasurePending: false});
    transaction.delete(getErasureJobs(database).doc(id));
  });
}

/** Stores the position after one page, unless another caller has moved the job since `job` was read. */
function savePosition(
  {database, getTime}: Dependencies,
  job: ErasureJob,
  position: Partial<ErasureJob>,
): Promise<void> {
  const reference = getErasureJobs(database).doc(job.id);
  return database.firestore.runTransaction(async transaction => {
    const {completedPageCount} = job;
    if ((await transaction.get(reference)).data()?.completedPageCount !== completedPageCount) return;
    transaction.update(reference, {...position, completedPageCount: completedPageCount + 1, updatedAt: getTime()});
  });
}

async function eraseNextPage(dependencies: Dependencies, job: ErasureJob, isMigrated: boolean): Promise<void> {
  const steps = listErasureSteps({dependencies, orgId: job.orgId, jobId: job.id, subject: job.subject}, isMigrated);
  // A step that this release lacks makes the job start again, which is safe.
  const storedIndex = steps.findIndex(({name}) => name === job.stepName);
  const [step, nextStep] = steps.slice(Math.max(storedIndex, 0));
  if (!step) return finishErasure(dependencies, job);
  const totalPageCount = job.totalPageCount ?? (await countPages(steps));

  const query = step.query.orderBy(FieldPath.documentId()).limit(step.pageSize);
  const {docs} = await (storedIndex >= 0 && job.lastDocumentId ? query.startAfter(job.lastDocumentId) : query).get();
  await step.eraseDocuments(docs);

  const lastDocumentId = docs[step.pageSize - 1]?.id ?? null;
  const stepName = lastDocumentId ? step.name : nextStep?.name;
  if (!stepName) return finishErasure(dependencies, job);
  await savePosition(dependencies, job, {stepName, lastDocumentId, totalPageCount});
}

/** Erases pages until `durationMs` has passed, and at least one. Several callers can continue one erasure at once. */
export async function continueErasure(dependencies: Dependencies, recipientId: string, durationMs: number) {
  const {database, getTime} = dependencies;
  const deadline = getTime() + durationMs;
  const readJob = async () => (await getErasureJobs(database).doc(recipientId).get()).data();

  const {migratedVersion} = await readDataVersion(database.firestore);
  let job = await readJob();
  while (job) {
    await eraseNextPage(dependencies, job, migratedVersion >= DATA_VERSION);
    job = await readJob();
    if (job && getTime() >= deadline) {
      const completedPercent = Math.floor((100 * job.completedPageCount) / (job.totalPageCount ?? Infinity));
      return {isComplete: false, completedPercent: Math.min(completedPercent, 99)};
    }
  }
  return {isComplete: true, completedPercent: 100};
}

/** Continues, in every organisation, the erasures that no phone is continuing. One that fails does not stop the others. */
export async function resumeErasures(dependencies: Dependencies): Promise<void> {
  const idleSince = dependencies.getTime() - ABANDONMENT_TIMEOUT_MS;
  const {docs} = await getErasureJobs(dependencies.database).where('updatedAt', '<', idleSince).get();
  const results = await Promise.allSettled(
    getReadableDocuments(docs).map(({id}) => continueErasure(dependencies, id, JOB_DURATION_MS)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
}
