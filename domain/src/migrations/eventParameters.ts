import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import type {Migration, StoredDocument} from './migration';

const REQUEST_TYPES_BY_LABEL = new Map([
  ['Hold', 'hold'],
  ['Forward', 'forward'],
  ['Snap and send', 'snap_send'],
  ['Discard', 'discard'],
]);

function parseHoldDetail(detail: string): StoredDocument {
  const date = parse(detail, "'Until' d MMM yyyy", 0);
  return isValid(date) ? {holdDate: format(date, 'yyyy-MM-dd')} : {reason: detail};
}

function parseDetail(kind: unknown, detail: string): StoredDocument {
  switch (kind) {
    case 'set_recipient':
    case 'change_recipient':
    case 'pick_up':
      return {personName: detail};
    case 'moved':
      return {location: detail};
    case 'forward':
      return {forwardAddress: detail};
    case 'hold':
      return parseHoldDetail(detail);
    case 'email_failed':
      return {serverReply: detail};
    default: {
      const requestType = kind !== 'request_declined' && REQUEST_TYPES_BY_LABEL.get(detail);
      return requestType ? {requestType} : {reason: detail};
    }
  }
}

export const eventParameters: Migration = {
  description: 'Replace the English detail with parameters',
  collection: 'itemEvents',
  migrateDocument: ({detail, ...event}) => ({
    parameters: typeof detail === 'string' ? parseDetail(event.kind, detail) : {},
    ...event,
  }),
};
