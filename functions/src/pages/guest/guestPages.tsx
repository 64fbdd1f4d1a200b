import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {getEndDateRange} from '@postnook/domain/shared/endDate';
import {MAX_NAME_LENGTH} from '@postnook/domain/shared/fields';
import {UserRoundCheck, UserRoundPlus} from 'lucide-react';
import type {GuestDetails} from '../../guests/guestWriter';
import {formatUntil} from '../../mail/format';
import {Field} from '../components/Field';
import {Form} from '../components/Form';
import type {Page, PageRequest} from '../page';
import {BusinessNote} from '../pickupPerson/pickupPersonPages';

export function buildGuestFormPage(
  {recipient, organisation, form}: PageRequest,
  now: number,
  errors?: {name?: string[]; endDate?: string[]},
): Page {
  return {
    status: errors ? 422 : 200,
    title: 'Name a guest',
    icon: UserRoundPlus,
    content: (
      <>
        <p>A friend, relative or sitter who doesn’t get their mail here can be your pickup person.</p>
        <BusinessNote recipient={recipient} />
        <Form submitLabel="Continue">
          <Field
            name="name"
            label="Their full name"
            hint="As they will give it at the desk."
            autoComplete="off"
            maxLength={MAX_NAME_LENGTH}
            defaultValue={form?.name}
            error={errors?.name?.[0]}
            required
          />
          <Field
            name="endDate"
            type="date"
            label="Their last day (optional)"
            hint="Leave this empty to let them collect until you remove them."
            defaultValue={form?.endDate}
            error={errors?.endDate?.[0]}
            {...getEndDateRange(now, organisation.timeZone)}
          />
        </Form>
      </>
    ),
  };
}

export function buildConfirmGuestPage(
  {recipient, organisation}: PageRequest,
  {name, guestUntil}: GuestDetails,
  currentPerson: Recipient | null,
): Page {
  return {
    title: 'Let this guest collect for you?',
    icon: UserRoundCheck,
    content: (
      <>
        <p>
          <strong>{name}</strong> will be able to collect all your packages
          {formatUntil(guestUntil, organisation.timeZone)}
          {currentPerson && `, in place of ${getDisplayName(currentPerson)}`}.
        </p>
        <BusinessNote recipient={recipient} />
        <Form submitLabel="Confirm guest" />
      </>
    ),
  };
}
