import {z} from 'zod';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {idSchema} from '../shared/fields';
import {IMAGE_MIME_TYPES} from './mediaStore';

export const putMediaCallable = defineCallable({
  name: 'putMedia',
  access: 'staff',
  // The handler limits the decoded size to MAX_MEDIA_BYTES, with its own error code.
  request: z.object({key: idSchema, base64: z.string(), mime: z.enum(IMAGE_MIME_TYPES)}),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});
