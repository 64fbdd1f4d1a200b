import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {getBusinessKey, type Recipient} from '@postnook/domain/recipients/recipient';
import {
  Building2,
  Check,
  MailCheck,
  UserRound,
  UserRoundCheck,
  UserRoundMinus,
  UserRoundPlus,
  UserRoundX,
} from 'lucide-react';
import {formatUntil} from '../../mail/format';
import {Field} from '../components/Field';
import {Form} from '../components/Form';
import type {Page} from '../page';

export const CHECK_INBOX_PAGE: Page = {
  title: 'Check your inbox to confirm',
  icon: MailCheck,
  tone: 'success',
  content: (
    <>
      <p>If that person gets their mail here, we’ve sent you a link. Nothing changes until you confirm it.</p>
      <p>No e-mail after a few minutes? Check the address with them, or contact the mailroom.</p>
    </>
  ),
};

export const CHECK_INBOX_FOR_REMOVAL_PAGE: Page = {
  ...CHECK_INBOX_PAGE,
  content: <p>We’ve sent you a link. Your pickup person can still collect for you until you confirm it.</p>,
};

export const PERSON_UNAVAILABLE_PAGE: Page = {
  status: 410,
  title: 'This person can’t collect for you',
  icon: UserRoundX,
  tone: 'warning',
  content: <p>They no longer get their mail here. You can name someone else from any package e-mail.</p>,
};

export const NO_PERSON_PAGE: Page = {
  title: 'You have no pickup person',
  icon: Check,
  tone: 'success',
  content: <p>You can name one from any package e-mail.</p>,
};

export function BusinessNote({recipient}: {recipient: Recipient}) {
  if (!getBusinessKey(recipient.businessName)) return null;
  return (
    <p className="note">
      <Building2 />
      They can also collect for everyone at {recipient.businessName}.
    </p>
  );
}

interface FormPageOptions {
  recipient: Recipient;
  currentPerson: Recipient | null;
  guestUrl: string;
  timeZone: string;
  email?: string;
  error?: string;
}

export function buildPickupPersonFormPage(options: FormPageOptions): Page {
  const {recipient, currentPerson, guestUrl, timeZone, email, error} = options;
  return {
    status: error ? 422 : 200,
    title: currentPerson ? 'Your pickup person' : 'Name a pickup person',
    icon: UserRoundPlus,
    content: (
      <>
        <p>Someone who gets their mail here, or a guest, can collect your packages for you.</p>
        <BusinessNote recipient={recipient} />
        {currentPerson && (
          <Form submitLabel="Remove my pickup person" variant="secondary">
            <input type="hidden" name="intent" value="remove" />
            <div className="item">
              <span className="thumbnail">
                <UserRound />
              </span>
              <div>
                <strong>{getDisplayName(currentPerson)}</strong>
                <small>Collects for you{formatUntil(currentPerson.guestUntil, timeZone) || ' now'}</small>
              </div>
            </div>
          </Form>
        )}
        {currentPerson && <h2>Name someone else</h2>}
        <Form submitLabel="Continue">
          <Field
            name="email"
            type="email"
            label="Their e-mail address"
            hint="We’ll e-mail you a link to confirm your choice."
            autoComplete="off"
            defaultValue={email}
            error={error}
            required
          />
        </Form>
        <h2>They don’t get mail here?</h2>
        <a className="button secondary" href={guestUrl}>
          Name a guest
        </a>
      </>
    ),
  };
}

/** Shows the address that was typed and not the name, which would reveal the roster before that person is told. */
export function buildConfirmDesignationPage(
  recipient: Recipient,
  person: Recipient,
  currentPerson: Recipient | null,
): Page {
  return {
    title: 'Let this person collect for you?',
    icon: UserRoundCheck,
    content: (
      <>
        <p>
          <strong>{person.email}</strong> will be able to collect all your packages
          {currentPerson && `, in place of ${getDisplayName(currentPerson)}`}. We’ll e-mail you both.
        </p>
        <BusinessNote recipient={recipient} />
        <Form submitLabel="Confirm pickup person" />
      </>
    ),
  };
}

export function buildConfirmRemovalPage(currentPerson: Recipient): Page {
  return {
    title: `Stop ${getDisplayName(currentPerson)} collecting for you?`,
    icon: UserRoundMinus,
    content: (
      <>
        <p>They’ll no longer be your pickup person. We’ll e-mail you both.</p>
        <Form submitLabel="Remove pickup person" />
      </>
    ),
  };
}

export function buildDesignatedPage(person: Recipient): Page {
  return {
    title: `${getDisplayName(person)} can collect for you`,
    icon: Check,
    tone: 'success',
    content: <p>You can pass them your pickup code. To change this, use the link in any package e-mail.</p>,
  };
}
