import type {Item} from '@postnook/domain/items/item';
import {groupByMailroom, type MailroomGroup} from '@postnook/domain/mailrooms/mailroomGroups';
import {formatItemCount, getItemNoun} from '@postnook/domain/notifications/template';
import {listOfferedServices} from '@postnook/domain/organisations/organisation';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {Boxes, Inbox} from 'lucide-react';
import {Fragment} from 'react';
import {buildWaitingItemsQuery} from '../../items/waitingItems';
import {listCollectionPoints} from '../../mail/collectionPoints';
import {getReadableDocuments} from '../../shared/collection';
import type {Dependencies} from '../../shared/dependencies';
import {createPageUrl} from '../../shared/pageLinks';
import {CollectionPoints} from '../components/CollectionPoints';
import {ItemSummary} from '../components/ItemSummary';
import {MISSING_ITEMS_PAGE, NO_ITEMS_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {readItemSummary} from './readItemSummary';

const PAGE_SIZE = 50;

/** The links on this page expire with the page's own, so that opening it does not extend a link's lifetime. */
async function renderItemActions(
  dependencies: Dependencies,
  {token, organisation, recipient}: PageRequest,
  item: Item,
) {
  const {id: itemId, recipientVersion, openRequestId} = item;
  const openRequest = openRequestId && (await dependencies.database.actionRequests.doc(openRequestId).get()).data();
  if (openRequest) {
    return (
      <p className="note">
        <Inbox />
        {REQUEST_TYPE_LABELS[openRequest.type]} requested
      </p>
    );
  }

  const buttons = listOfferedServices(organisation).map(async type => {
    const target = {page: 'request', itemId, recipientVersion, type} as const;
    const url = await createPageUrl(dependencies, recipient, target, token.expiresAt);
    return (
      <a key={type} className="button secondary" href={url}>
        {REQUEST_TYPE_LABELS[type]}
      </a>
    );
  });
  return buttons.length > 0 && <div className="actions">{await Promise.all(buttons)}</div>;
}

async function renderItem(dependencies: Dependencies, pageRequest: PageRequest, item: Item) {
  const [summary, actions] = await Promise.all([
    readItemSummary(dependencies, item, pageRequest.organisation.timeZone),
    renderItemActions(dependencies, pageRequest, item),
  ]);
  return (
    <li key={item.id}>
      <ItemSummary {...summary} />
      {actions}
    </li>
  );
}

async function renderGroup(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  {mailroom, isInTransit, items}: MailroomGroup,
) {
  return (
    <Fragment key={`${mailroom.id}:${isInTransit}`}>
      <CollectionPoints points={listCollectionPoints(pageRequest.organisation, items)} />
      <ul>{await Promise.all(items.map(item => renderItem(dependencies, pageRequest, item)))}</ul>
    </Fragment>
  );
}

async function createNextPageUrl(
  dependencies: Dependencies,
  {token, recipient}: PageRequest,
  lastItem: Item,
): Promise<string> {
  const url = new URL(await createPageUrl(dependencies, recipient, {page: 'items'}, token.expiresAt));
  url.searchParams.set('after', lastItem.id);
  return url.href;
}

export async function handleItemsLink(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  const {database} = dependencies;
  const {token, recipient, cursor} = pageRequest;
  const query = buildWaitingItemsQuery(database, recipient.orgId, recipient.id);
  const cursorSnapshot = cursor ? await database.items.doc(cursor).get() : undefined;
  const pageQuery = cursorSnapshot?.data()?.recipientId === recipient.id ? query.startAfter(cursorSnapshot) : query;

  const [countSnapshot, {docs}] = await Promise.all([query.count().get(), pageQuery.limit(PAGE_SIZE + 1).get()]);
  const itemCount = countSnapshot.data().count;
  if (itemCount === 0) return NO_ITEMS_PAGE;

  const items = getReadableDocuments(docs.slice(0, PAGE_SIZE));
  if (items.filter(item => item.isMissing).length === itemCount) return MISSING_ITEMS_PAGE;

  const groups = groupByMailroom(pageRequest.organisation, items);
  const lastItem = docs.length > PAGE_SIZE ? items.at(-1) : undefined;
  const newCodeUrl = await createPageUrl(dependencies, recipient, {page: 'new_code'}, token.expiresAt);
  return {
    title: `You have ${itemCount === items.length ? formatItemCount(items) : `${itemCount} ${getItemNoun(items)}s`} waiting`,
    icon: Boxes,
    content: (
      <>
        <p>
          Show the pickup code from your e-mail at the desk, or <a href={newCodeUrl}>get a new code</a>.
        </p>
        {await Promise.all(groups.map(group => renderGroup(dependencies, pageRequest, group)))}
        {lastItem && (
          <a className="button primary" href={await createNextPageUrl(dependencies, pageRequest, lastItem)}>
            Show older {getItemNoun(items)}s
          </a>
        )}
      </>
    ),
  };
}
