import {DATA_VERSION_DOCUMENT_ID, dataVersionSchema} from '@postnook/domain/migrations/dataVersion';
import {doc, type Firestore} from 'firebase/firestore';
import {watchDocument} from '@app/firebase/documents';

/** Needs no session. Delivers `null` for a project that was never migrated. */
export function watchDataVersion(firestore: Firestore) {
  return watchDocument(doc(firestore, 'deployment', DATA_VERSION_DOCUMENT_ID), dataVersionSchema);
}
