import {getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import {createEndDateSchema} from '@postnook/domain/shared/endDate';
import {awayConfirmationEmail} from '../../away/awayEmails';
import type {Dependencies} from '../../shared/dependencies';
import {buildNotOfferedPage} from '../notOfferedPage';
import type {Page, PageRequest} from '../page';
import {requestConfirmation} from '../requestConfirmation';
import {NOT_AWAY_PAGE, buildAwayFormPage, buildReturnOnlyPage} from './awayPages';

/** Only mails a confirmation link to the recipient, because anyone with a forwarded e-mail can open this page. */
export async function handleAwayLink(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  const {organisation, recipient, form} = pageRequest;
  const {timeZone} = organisation;
  const now = dependencies.getTime();
  const formOptions = {awayUntil: getAwayUntil(recipient, now), now, timeZone};
  const isReturning = form?.intent === 'return';
  if (!organisation.offeredServices.includes('hold') && !isReturning) {
    const {awayUntil} = formOptions;
    return awayUntil
      ? buildReturnOnlyPage(awayUntil, timeZone)
      : buildNotOfferedPage(dependencies, pageRequest, 'hold');
  }
  if (!form) return buildAwayFormPage(formOptions);

  const sendConfirmation = (awayUntil: number | null) =>
    requestConfirmation(
      dependencies,
      pageRequest,
      awayConfirmationEmail.buildContent({recipientId: recipient.id, awayUntil}),
    );
  if (isReturning) return formOptions.awayUntil ? sendConfirmation(null) : NOT_AWAY_PAGE;

  const {data: awayUntil, error} = createEndDateSchema(now, timeZone).safeParse(form.endDate);
  if (awayUntil) return sendConfirmation(awayUntil);
  const message = error?.issues[0]?.message ?? 'Choose your last day away';
  return buildAwayFormPage({...formOptions, endDate: form.endDate, error: message});
}
