import type {Item} from '@postnook/domain/items/item';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo} from '../../shared/pageLinks';
import {readItemSummary} from '../items/readItemSummary';
import {handleExpiredLink} from '../newCode/handleNewCodeLink';
import {SPENT_LINK_PAGE} from '../noticePages';
import {buildNotOfferedPage} from '../notOfferedPage';
import type {Page, PageRequest} from '../page';
import {openRequest, readRequestLinkState} from './openRequest';
import {createRequestFormSchema} from './requestForm';
import {buildRequestFormPage} from './requestFormPage';
import {
  CLOSED_ITEM_PAGE,
  REASSIGNED_ITEM_PAGE,
  buildAlreadyRequestedPage,
  buildRequestSentPage,
} from './requestStatusPages';

export async function handleRequestLink(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  link: LinkTo<'request'>,
): Promise<Page> {
  const {organisation, form} = pageRequest;
  const {timeZone} = organisation;
  const now = dependencies.getTime();
  const readSummary = (item: Item) => readItemSummary(dependencies, item, timeZone);

  const submission = form && createRequestFormSchema(link.type, now, timeZone).safeParse(form);
  const state = submission?.success
    ? await openRequest(dependencies, pageRequest, link, submission.data)
    : await dependencies.database.firestore.runTransaction(
        transaction => readRequestLinkState(dependencies, transaction, pageRequest, link),
        {readOnly: true},
      );

  switch (state.kind) {
    case 'closed':
      return CLOSED_ITEM_PAGE;
    case 'reassigned':
      return REASSIGNED_ITEM_PAGE;
    case 'not_offered':
      return buildNotOfferedPage(dependencies, pageRequest, link.type);
    case 'expired':
      return handleExpiredLink(dependencies, pageRequest);
    case 'spent':
      return SPENT_LINK_PAGE;
    case 'requested':
      return buildAlreadyRequestedPage(state.request, await readSummary(state.item));
    case 'opened':
      return buildRequestSentPage(state.request, await readSummary(state.item));
    case 'usable': {
      const error = submission?.error?.issues[0]?.message;
      return buildRequestFormPage(link.type, {summary: await readSummary(state.item), form, error, now});
    }
  }
}
