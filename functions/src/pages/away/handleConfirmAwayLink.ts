import {getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import {applyAway} from '../../away/applyAway';
import {readRecipient} from '../../recipients/recipientWriter';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo} from '../../shared/pageLinks';
import {SPENT_LINK_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {isTokenSpent, spendToken} from '../spentTokens';
import {DATE_PASSED_PAGE, NOT_AWAY_PAGE, buildAwaySetPage, buildConfirmAwayPage} from './awayPages';

export async function handleConfirmAwayLink(
  dependencies: Dependencies,
  {token, organisation: {timeZone}, form}: PageRequest,
  {orgId, recipientId, awayUntil}: LinkTo<'confirm_away'>,
): Promise<Page> {
  const now = dependencies.getTime();
  if (awayUntil !== null && awayUntil < now) return DATE_PASSED_PAGE;
  const resultPage = awayUntil === null ? NOT_AWAY_PAGE : buildAwaySetPage(awayUntil, timeZone);

  return dependencies.database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
    // This precedes the token's state, so that a double press shows the result.
    if (getAwayUntil(recipient, now) === awayUntil) return resultPage;
    if (await isTokenSpent(dependencies, transaction, token)) return SPENT_LINK_PAGE;
    if (!form) return buildConfirmAwayPage(awayUntil, timeZone);
    await applyAway(dependencies, transaction, recipient, {awayUntil, timeZone, actor: recipient, awaySetBy: 'link'});
    spendToken(dependencies, transaction, token);
    return resultPage;
  });
}
