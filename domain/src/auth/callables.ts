import {z} from 'zod';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {emailSchema, idSchema} from '../shared/fields';
import {signInCodeSchema} from './credentials';
import {sessionStatusSchema} from './sessionStatus';

/** The response is the same whether or not `email` has an account. */
export const requestSignInCodeCallable = defineCallable({
  name: 'requestSignInCode',
  access: 'public',
  request: z.object({emailId: idSchema, email: emailSchema}),
  response: emptyResponseSchema,
});

/** A code works once. A repeat with the same `signInId` counts as that one use. */
export const verifySignInCodeCallable = defineCallable({
  name: 'verifySignInCode',
  access: 'public',
  request: z.object({email: emailSchema, code: signInCodeSchema, signInId: idSchema.optional()}),
  response: z.object({customToken: z.string()}),
});

/** Reports whether the caller's token still gives access to an organisation, whatever their role. */
export const getSessionStatusCallable = defineCallable({
  name: 'getSessionStatus',
  access: 'signed_in',
  request: z.object({}),
  response: z.object({status: sessionStatusSchema}),
});

/** Makes the rules and the callables reject the caller's sign-ins from before their last password change. */
export const revokeEarlierSessionsCallable = defineCallable({
  name: 'revokeEarlierSessions',
  access: 'staff',
  request: z.object({}),
  response: emptyResponseSchema,
});
