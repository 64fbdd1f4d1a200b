import {z} from 'zod';
import {defineCallable, emptyResponseSchema} from '../shared/callable';
import {idSchema} from '../shared/fields';
import {mailroomChangesSchema} from './mailroomChanges';

/** Edits a mailroom, or adds one under a new `mailroomId`. An absent field keeps its value. */
export const saveMailroomCallable = defineCallable({
  name: 'saveMailroom',
  access: 'admin',
  request: z.object({mailroomId: idSchema, changes: mailroomChangesSchema}),
  response: emptyResponseSchema,
});

/** Refuses the last open mailroom, and one that has open items. */
export const closeMailroomCallable = defineCallable({
  name: 'closeMailroom',
  access: 'admin',
  request: z.object({mailroomId: idSchema}),
  response: emptyResponseSchema,
});

export const reopenMailroomCallable = defineCallable({
  name: 'reopenMailroom',
  access: 'admin',
  request: z.object({mailroomId: idSchema}),
  response: emptyResponseSchema,
});
