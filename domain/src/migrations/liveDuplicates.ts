import type {Migration} from './migration';

export const liveDuplicates: Migration = {
  description: 'Replace duplicateOfItemId, which is now derived on read, with keptTrackingNumber',
  collection: 'items',
  migrateDocument: ({duplicateOfItemId, ...item}) => ({keptTrackingNumber: null, ...item}),
};
