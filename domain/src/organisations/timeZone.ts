import {z} from 'zod';

const INVALID_MESSAGE = 'Choose a time zone, such as America/New_York';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

/** An IANA name. The pattern refuses a fixed offset such as `+01:00`, which some runtimes accept. */
export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w/+-]{0,63}$/, {error: INVALID_MESSAGE, abort: true})
  .refine(isKnownTimeZone, INVALID_MESSAGE);
