import {setServiceOfferedCallable} from '@postnook/domain/requests/callables';
import {union, without} from 'es-toolkit';
import {getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';

// `FieldValue.arrayRemove` would empty the list of an organisation that has it only by migration on read.
export const setServiceOffered = defineHandler(setServiceOfferedCallable, ({database}, {orgId}, {type, isOffered}) =>
  database.firestore.runTransaction(async transaction => {
    const reference = database.organisations.doc(orgId);
    const {offeredServices} = getOwnedDocument(await transaction.get(reference), orgId);
    transaction.update(reference, {
      offeredServices: isOffered ? union(offeredServices, [type]) : without(offeredServices, type),
    });
    return {};
  }),
);
