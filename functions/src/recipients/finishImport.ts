import {finishImportCallable} from '@postnook/domain/rosterImport/callables';
import {rematchItems} from '../matching/rematchItems';
import {defineHandler} from '../shared/handler';

export const finishImport = defineHandler(finishImportCallable, async (dependencies, {orgId}) => ({
  matchedCount: await rematchItems(dependencies, orgId),
}));
