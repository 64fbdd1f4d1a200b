import {z} from 'zod';
import {deliveryStateSchema} from '../emails/outboxEmail';
import {MAX_MEDIA_BYTES} from '../media/mediaStore';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {createBase64Schema, idSchema} from '../shared/fields';
import {brandingSchema} from './branding';
import {mailroomSettingsSchema} from './mailroomSettings';

/** An absent field keeps its value. */
export const updateBrandingCallable = defineCallable({
  name: 'updateBranding',
  access: 'admin',
  request: brandingSchema.partial(),
  response: emptyResponseSchema,
});

export const updateLogoCallable = defineCallable({
  name: 'updateLogo',
  access: 'admin',
  // `null` removes the logo.
  request: z.object({base64: createBase64Schema(MAX_MEDIA_BYTES).nullable()}),
  response: emptyResponseSchema,
  timeoutMs: 60_000,
});

/** Sends a sample arrival e-mail with the saved branding to the caller. */
export const sendBrandingTestCallable = defineCallable({
  name: 'sendBrandingTest',
  access: 'admin',
  request: z.object({emailId: idSchema}),
  response: z.object({delivery: deliveryStateSchema}),
  timeoutMs: 60_000,
});

/** An absent field keeps its value. */
export const updateMailroomSettingsCallable = defineCallable({
  name: 'updateMailroomSettings',
  access: 'admin',
  request: mailroomSettingsSchema.partial(),
  response: emptyResponseSchema,
});
