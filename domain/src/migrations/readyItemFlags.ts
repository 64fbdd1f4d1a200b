import type {Migration} from './migration';

export const readyItemFlags: Migration = {
  description: 'Add isInPerson, mayHaveDuplicate',
  collection: 'items',
  migrateDocument: item => ({
    isInPerson: false,
    // One document cannot show whether it is a copy, so Home checks each one that Notify all has yet to announce.
    mayHaveDuplicate: item.notifiedAt === null && item.closedAt === null && item.trackingNumber !== null,
    ...item,
  }),
};
