import {z} from 'zod';
import {MAX_HOLD_DAYS} from '../items/callables';
import {AppError} from './errors';
import {addCalendarDays, getCalendarDate, getDayRange} from './time';

/** Returns the first and the last `yyyy-MM-dd` date on which a hold, an absence or a guest's permission may end. */
export function getEndDateRange(now: number, timeZone: string) {
  const today = getCalendarDate(now, timeZone);
  return {min: today, max: addCalendarDays(today, MAX_HOLD_DAYS)};
}

/** Parses a `yyyy-MM-dd` date within `getEndDateRange` as its last moment, and a blank one as `null`. */
export function createEndDateSchema(now: number, timeZone: string) {
  const {min, max} = getEndDateRange(now, timeZone);
  const dateSchema = z.iso
    .date('Enter a real date')
    .refine(date => date >= min, 'Choose today or a later date')
    .refine(date => date <= max, 'Choose a date within a year');
  return z
    .preprocess(date => date || undefined, dateSchema.optional())
    .transform(date => (date ? getDayRange(date, timeZone).end - 1 : null));
}

/** Applies `createEndDateSchema` to a callable's field, and throws `invalid_request` for a date that it rejects. */
export function parseEndDate(date: string, now: number, timeZone: string): number;
export function parseEndDate(date: string | null, now: number, timeZone: string): number | null;
export function parseEndDate(date: string | null, now: number, timeZone: string): number | null {
  const {data, error} = createEndDateSchema(now, timeZone).safeParse(date);
  if (!error) return data;
  const problem = error.issues[0]?.message ?? '';
  throw new AppError('invalid_request', `End date ${date} is invalid: ${problem}`, {problem});
}
