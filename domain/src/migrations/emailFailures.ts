import {z} from 'zod';
import {defineDefaults, type Migration} from './migration';

const storedFailureSchema = z.looseObject({emailId: z.string().default('')});

/** The e-mails that could show on an item had these id prefixes. Any other id is that of a new code. */
const KINDS_BY_ID_PREFIX = Object.entries({
  'arrival-': 'arrival',
  'resend-': 'arrival',
  'reminder-': 'reminder',
  'request-': 'request_resolved',
});

export const itemEmailFailures: Migration = {
  description: 'Add the kind and the addressee to each e-mail failure',
  collection: 'items',
  migrateDocument(item) {
    const failure = storedFailureSchema.safeParse(item.emailFailure).data;
    if (!failure) return item;
    const kind = KINDS_BY_ID_PREFIX.find(([prefix]) => failure.emailId.startsWith(prefix))?.[1] ?? 'new_code';
    return {...item, emailFailure: {kind, addressee: null, ...failure}};
  },
};

export const outboxTriggerFields = defineDefaults('outbox', {
  queueCount: 1,
  failure: null,
  needsAttention: false,
  groupIds: [],
});
