import {subjectSchema, type Subject} from '@postnook/domain/erasure/subject';
import {documentSchema, timeSchema} from '@postnook/domain/shared/fields';
import {difference} from 'es-toolkit';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCollection} from '../shared/collection';
import type {Database} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';

/** An unfinished erasure, under its recipient's id. It holds their names until it finishes, and is then deleted. */
const erasureJobSchema = documentSchema.extend({
  subject: subjectSchema,
  /** `null` before the first step. */
  stepName: z.string().nullable(),
  /** The last document that the step has handled. */
  lastDocumentId: z.string().nullable(),
  completedPageCount: z.number(),
  /** `null` until the steps' documents have been counted. */
  totalPageCount: z.number().nullable(),
  updatedAt: timeSchema,
});

export type ErasureJob = z.infer<typeof erasureJobSchema>;

export function getErasureJobs({firestore}: Database) {
  return getCollection(firestore, 'erasures', erasureJobSchema);
}

export interface ErasureContext {
  dependencies: Dependencies;
  orgId: string;
  jobId: string;
  subject: Subject;
}

/** Gives the later steps the earlier names that `transaction` erases. It only writes. */
export function addSubjectNames(context: ErasureContext, transaction: Transaction, names: string[]): void {
  const newNames = difference(names, context.subject.names);
  if (newNames.length === 0) return;
  const reference = getErasureJobs(context.dependencies.database).doc(context.jobId);
  transaction.update(reference, {'subject.names': FieldValue.arrayUnion(...newNames)});
}
