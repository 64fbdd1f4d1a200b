import {MAX_HOLD_DAYS, forwardFormSchema} from '@postnook/domain/items/callables';
import type {ActionRequest, RequestType} from '@postnook/domain/requests/actionRequest';
import {addCalendarDays, getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {z} from 'zod';

export type RequestDetails = Partial<Pick<ActionRequest, 'forwardAddress' | 'holdUntil'>>;

/** Returns the first and the last `yyyy-MM-dd` date that a hold may end on. */
export function getHoldDateRange(now: number, timeZone: string) {
  const today = getCalendarDate(now, timeZone);
  return {min: today, max: addCalendarDays(today, MAX_HOLD_DAYS)};
}

function createHoldFormSchema(now: number, timeZone: string) {
  const {min, max} = getHoldDateRange(now, timeZone);
  const dateSchema = z.iso
    .date('Enter a real date')
    .refine(date => date >= min, 'Choose today or a later date')
    .refine(date => date <= max, 'Choose a date within a year');
  return z
    .object({holdDate: z.preprocess(date => date || undefined, dateSchema.optional())})
    .transform(({holdDate}) => ({holdUntil: holdDate ? getDayRange(holdDate, timeZone).end - 1 : null}));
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
