import {forwardFormSchema} from '@postnook/domain/items/callables';
import type {ActionRequest, RequestType} from '@postnook/domain/requests/actionRequest';
import {createEndDateSchema} from '@postnook/domain/shared/endDate';
import {z} from 'zod';

export type RequestDetails = Partial<Pick<ActionRequest, 'forwardAddress' | 'holdUntil'>>;

function createHoldFormSchema(now: number, timeZone: string) {
  return z.object({holdDate: createEndDateSchema(now, timeZone)}).transform(({holdDate}) => ({holdUntil: holdDate}));
}

// A browser counts a line break as one character against `maxlength`, but submits it as CR LF.
const multilineForwardFormSchema = z
  .object({
    forwardAddress: z
      .string()
      .default('')
      .transform(text => text.replaceAll('\r\n', '\n')),
  })
  .pipe(forwardFormSchema);

export function createRequestFormSchema(type: RequestType, now: number, timeZone: string): z.ZodType<RequestDetails> {
  if (type === 'hold') return createHoldFormSchema(now, timeZone);
  return type === 'forward' ? multilineForwardFormSchema : z.object({});
}
