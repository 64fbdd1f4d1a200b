import {z} from 'zod';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {emailSchema, idSchema} from '../shared/fields';
import {signInCodeSchema} from './credentials';

/** The response is the same whether or not `email` has an account. */
export const requestSignInCodeCallable = defineCallable({
  name: 'requestSignInCode',
  access: 'public',
  request: z.object({emailId: idSchema, email: emailSchema}),
  response: emptyResponseSchema,
});

export const verifySignInCodeCallable = defineCallable({
  name: 'verifySignInCode',
  access: 'public',
  request: z.object({email: emailSchema, code: signInCodeSchema}),
  response: z.object({customToken: z.string()}),
});
