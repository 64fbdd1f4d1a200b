import {z} from 'zod';
import {idSchema} from '../shared/fields';
import {pickupCodeSchema} from './pickupCode';

export interface QrPayload {
  recipientId: string;
  code: string;
}

const PREFIX = 'postnook-pickup';
const SEPARATOR = '/';
const segmentsSchema = z.tuple([z.literal(PREFIX), idSchema, pickupCodeSchema]);

/** Returns the text of an e-mail's QR code. It has no URL scheme, so a camera app does not offer to open it. */
export function formatQrPayload({recipientId, code}: QrPayload): string {
  return [PREFIX, recipientId, code].join(SEPARATOR);
}

/** Returns `null` unless `text` is the output of `formatQrPayload`. */
export function parseQrPayload(text: string): QrPayload | null {
  const {data: segments} = segmentsSchema.safeParse(text.split(SEPARATOR));
  return segments ? {recipientId: segments[1], code: segments[2]} : null;
}
