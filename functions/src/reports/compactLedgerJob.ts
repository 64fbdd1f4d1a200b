import {compactLedger} from '../ledger/compactLedger';
import {forEachOrganisation} from '../organisations/forEachOrganisation';
import type {ScheduledJob} from '../shared/handler';

export const compactLedgerJob: ScheduledJob = {
  name: 'compactLedger',
  intervalMinutes: 15,
  run: dependencies => forEachOrganisation(dependencies, ({id}) => compactLedger(dependencies.database.firestore, id)),
};
