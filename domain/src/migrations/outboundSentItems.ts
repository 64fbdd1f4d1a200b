import {z} from 'zod';
import type {Migration} from './migration';

const singleItemContentSchema = z.object({kind: z.literal('outbound_sent'), itemId: z.string()});

export const outboundSentItems: Migration = {
  description: 'List the items of each outbound confirmation',
  collection: 'outbox',
  migrateDocument(entry) {
    const content = singleItemContentSchema.safeParse(entry.content).data;
    return content ? {...entry, content: {kind: content.kind, itemIds: [content.itemId]}} : entry;
  },
};
