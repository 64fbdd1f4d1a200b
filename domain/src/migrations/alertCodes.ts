import type {Migration} from './migration';

/** The sentences list names and server replies that cannot be told apart again, so they are kept whole. */
export const alertCodes: Migration = {
  description: 'Store the title and body as the parameters of a code',
  collection: 'staffAlerts',
  migrateDocument: ({title, body, ...alert}) => ({code: 'text', parameters: {title, body}, ...alert}),
};
