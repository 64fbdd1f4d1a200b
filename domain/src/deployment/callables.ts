import {z} from 'zod';
import {MAX_MEDIA_BYTES} from '../media/mediaStore';
import {defineCallable} from '../shared/callable';
import {createBase64Schema, idSchema} from '../shared/fields';

/**
 * Runs the checks that need the deployed service account, secrets and runtime. It is public because signing in is among
 * the things that it checks; `checkId` names a document that only the project's operator can create.
 */
export const checkDeploymentCallable = defineCallable({
  name: 'checkDeployment',
  access: 'public',
  request: z.object({checkId: idSchema, labelBase64: createBase64Schema(MAX_MEDIA_BYTES)}),
  response: z.object({
    signingError: z.string().nullable(),
    smtpError: z.string().nullable(),
    readerError: z.string().nullable(),
    /** The values that were read from `labelBase64`. */
    labelValues: z.array(z.string()),
    pagesUrl: z.string(),
  }),
});
