import {defineDefaults, type Migration} from './migration';

const MAILROOM_ID = 'main';

export const firstMailroom: Migration = {
  description: 'Move the shelves into a first mailroom',
  collection: 'organisations',
  migrateDocument: ({shelves, ...organisation}) => ({
    mailrooms: [
      {id: MAILROOM_ID, name: 'Main mailroom', directions: null, openingHours: null, shelves, isClosed: false},
    ],
    ...organisation,
  }),
};

export const itemMailroom = defineDefaults('items', {mailroomId: MAILROOM_ID});
export const batchMailroom = defineDefaults('batches', {mailroomId: MAILROOM_ID});
export const requestMailroom = defineDefaults('actionRequests', {mailroomId: MAILROOM_ID});
export const expectedPickupMailrooms = defineDefaults('expectedPickups', {mailroomIds: [MAILROOM_ID]});
