import {z} from 'zod';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {createBase64Schema, idSchema} from '../shared/fields';
import {IMAGE_MIME_TYPES, MAX_MEDIA_BYTES} from './mediaStore';

export const putMediaCallable = defineCallable({
  name: 'putMedia',
  access: 'staff',
  request: z.object({key: idSchema, base64: createBase64Schema(MAX_MEDIA_BYTES), mime: z.enum(IMAGE_MIME_TYPES)}),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});
