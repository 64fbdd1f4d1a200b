import {buildRecipient, type Recipient} from '../recipients/recipient';
import type {RosterRow} from './roster';

/** For tests: Ana Ruiz of unit 4B, as stored. */
export function buildStored(fields: Partial<Recipient> = {}): Recipient {
  return buildRecipient({
    id: 'ana',
    orgId: 'org',
    name: 'Ana Ruiz',
    email: 'ana@example.com',
    unit: '4B',
    updatedAt: 0,
    ...fields,
  });
}

/** For tests: the row that leaves `buildStored()` unchanged. */
export function buildRow(fields: Partial<RosterRow> = {}): RosterRow {
  return {
    rowNumber: 2,
    name: 'Ana Ruiz',
    email: 'ana@example.com',
    invalidEmail: null,
    unit: '4B',
    building: null,
    businessName: null,
    externalId: null,
    preferredName: null,
    phone: null,
    householdNames: [],
    ...fields,
  };
}
