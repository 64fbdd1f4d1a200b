import {guestFormSchema} from '@postnook/domain/guests/callables';
import {createEndDateSchema} from '@postnook/domain/shared/endDate';
import {z} from 'zod';
import {guestConfirmationEmail} from '../../guests/guestEmail';
import type {Dependencies} from '../../shared/dependencies';
import type {Page, PageRequest} from '../page';
import {requestConfirmation} from '../requestConfirmation';
import {buildGuestFormPage} from './guestPages';

/** Only mails a confirmation link to the recipient, because anyone with a forwarded e-mail can open this page. */
export async function handleGuestLink(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  const {organisation, recipient, form} = pageRequest;
  const now = dependencies.getTime();
  if (!form) return buildGuestFormPage(pageRequest, now);

  const {data, error} = guestFormSchema
    .extend({endDate: createEndDateSchema(now, organisation.timeZone)})
    .safeParse({name: '', endDate: '', ...form});
  if (error) return buildGuestFormPage(pageRequest, now, z.flattenError(error).fieldErrors);

  const content = {recipientId: recipient.id, name: data.name, guestUntil: data.endDate};
  return requestConfirmation(dependencies, pageRequest, guestConfirmationEmail.buildContent(content));
}
