import {getEndDateRange} from '@postnook/domain/shared/endDate';
import {CalendarCheck, CalendarX, Check, Plane, Snowflake} from 'lucide-react';
import {formatDate} from '../../mail/format';
import {Field} from '../components/Field';
import {Form} from '../components/Form';
import type {Page} from '../page';

export const NOT_AWAY_PAGE: Page = {
  title: 'Welcome back',
  icon: Check,
  tone: 'success',
  content: <p>You’re not marked as away. If we were holding packages for that, we’ve e-mailed you a pickup code.</p>,
};

export const DATE_PASSED_PAGE: Page = {
  status: 410,
  title: 'That date has passed',
  icon: CalendarX,
  tone: 'warning',
  content: <p>Nothing has changed. You can choose a new date from any package e-mail.</p>,
};

function PerishableNote() {
  return (
    <p className="note">
      <Snowflake />
      We can’t hold perishable packages. We’ll e-mail you about them as usual.
    </p>
  );
}

function ReturnForm() {
  return (
    <Form submitLabel="I’m back" variant="secondary">
      <input type="hidden" name="intent" value="return" />
    </Form>
  );
}

/** For someone who is away while the organisation does not offer Hold. */
export function buildReturnOnlyPage(awayUntil: number, timeZone: string): Page {
  return {
    title: `You’re away until ${formatDate(awayUntil, timeZone)}`,
    icon: Plane,
    content: (
      <>
        <p>We hold your packages until then. We no longer offer Hold, so contact the mailroom to change the date.</p>
        <ReturnForm />
      </>
    ),
  };
}

interface AwayFormOptions {
  awayUntil: number | null;
  now: number;
  timeZone: string;
  endDate?: string;
  error?: string;
}

export function buildAwayFormPage({awayUntil, now, timeZone, endDate, error}: AwayFormOptions): Page {
  return {
    status: error ? 422 : 200,
    title: awayUntil ? `You’re away until ${formatDate(awayUntil, timeZone)}` : 'Going away?',
    icon: Plane,
    content: (
      <>
        <p>We hold the packages that are waiting, and any new ones, until you’re back.</p>
        <PerishableNote />
        {awayUntil && <ReturnForm />}
        {awayUntil && <h2>Change the date</h2>}
        <Form submitLabel="Continue">
          <Field
            name="endDate"
            type="date"
            label="Your last day away"
            hint="We’ll e-mail you a link to confirm it."
            defaultValue={endDate}
            error={error}
            required
            {...getEndDateRange(now, timeZone)}
          />
        </Form>
      </>
    ),
  };
}

export function buildConfirmAwayPage(awayUntil: number | null, timeZone: string): Page {
  if (awayUntil === null) {
    return {
      title: 'Are you back?',
      icon: CalendarCheck,
      content: (
        <>
          <p>We’ll stop holding your packages, and e-mail you a pickup code for them.</p>
          <Form submitLabel="Yes, I’m back" />
        </>
      ),
    };
  }
  return {
    title: `Away until ${formatDate(awayUntil, timeZone)}?`,
    icon: Plane,
    content: (
      <>
        <p>We’ll hold the packages that are waiting, and any new ones, until the end of that day.</p>
        <PerishableNote />
        <Form submitLabel="Hold my packages" />
      </>
    ),
  };
}

export function buildAwaySetPage(awayUntil: number, timeZone: string): Page {
  return {
    title: `We’re holding your packages until ${formatDate(awayUntil, timeZone)}`,
    icon: Check,
    tone: 'success',
    content: <p>We’ll e-mail you a pickup code when the hold ends. You can also collect them earlier.</p>,
  };
}
