import type {Feature} from '../shared/handler';
import {addRecipient} from './addRecipient';
import {archiveRecipients} from './archiveRecipients';
import {countOpenItems} from './countOpenItems';
import {finishImport} from './finishImport';
import {importRecipients} from './importRecipients';
import {readRoster} from './readRoster';
import {restoreRecipient} from './restoreRecipient';
import {updateRecipient} from './updateRecipient';

export const recipientsFeature: Feature = {
  callables: [
    addRecipient,
    updateRecipient,
    archiveRecipients,
    restoreRecipient,
    readRoster,
    importRecipients,
    countOpenItems,
    finishImport,
  ],
};
