import {CircleCheckBig, CloudAlert, Link2Off, MailX, PackageOpen, PackageSearch, Timer, UserRoundX} from 'lucide-react';
import type {Page} from './page';

export const INVALID_LINK_PAGE: Page = {
  status: 400,
  title: 'This link isn’t valid',
  icon: Link2Off,
  tone: 'danger',
  content: (
    <p>
      Part of it may have been cut off or changed. Go back to the e-mail and tap the button again, or reply to the
      e-mail to reach your mailroom.
    </p>
  ),
};

export const SPENT_LINK_PAGE: Page = {
  status: 410,
  title: 'This link has been used',
  icon: CircleCheckBig,
  content: <p>It works only once, and we have e-mailed you the result. To ask again, contact the mailroom.</p>,
};

export const ADDRESS_CHANGED_PAGE: Page = {
  status: 410,
  title: 'This link went to an old address',
  icon: MailX,
  tone: 'warning',
  content: <p>We now write to a different address. Use our latest message there, or contact the mailroom.</p>,
};

export const ARCHIVED_RECIPIENT_PAGE: Page = {
  status: 410,
  title: 'You’re no longer listed here',
  icon: UserRoundX,
  tone: 'warning',
  content: <p>Our records say that you have moved out. If that’s wrong, contact the mailroom.</p>,
};

export const ERASED_RECIPIENT_PAGE: Page = {
  status: 410,
  title: 'This link no longer works',
  icon: Link2Off,
  content: <p>We have erased the details that it led to. If you expect mail here again, contact the mailroom.</p>,
};

export const NO_ITEMS_PAGE: Page = {
  title: 'Nothing is waiting for you',
  icon: PackageOpen,
  tone: 'success',
  content: <p>We’ll e-mail you when your next package arrives.</p>,
};

/** For a recipient all of whose items are missing. */
export const MISSING_ITEMS_PAGE: Page = {
  title: 'Please ask us before you come',
  icon: PackageSearch,
  tone: 'warning',
  content: (
    <p>
      We could not find your delivery when we last checked its shelf, and we’re looking for it. Reply to our e-mail to
      reach the desk.
    </p>
  ),
};

export const SERVER_ERROR_PAGE: Page = {
  status: 500,
  title: 'Something went wrong',
  icon: CloudAlert,
  tone: 'danger',
  content: <p>The problem is on our side. Reload this page in a minute to try again.</p>,
};

export function buildRateLimitPage(minuteCount: number, advice = 'Check your inbox and your spam folder first.'): Page {
  return {
    status: 429,
    title: 'Please try again later',
    icon: Timer,
    tone: 'warning',
    content: (
      <p>
        You’ve asked several times already. {advice} You can ask again{' '}
        {new Intl.RelativeTimeFormat('en-GB').format(minuteCount, 'minute')}.
      </p>
    ),
  };
}
