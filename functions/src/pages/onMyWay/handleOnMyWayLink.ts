import {PICKUP_CODE_LIFETIME_MS} from '@postnook/domain/pickups/pickupCode';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {findAnnouncedItems} from '../../items/waitingItems';
import {createQrCodeImage} from '../../mail/images';
import {saveExpectedPickup} from '../../pickups/expectedPickups';
import {getPickupCodes, issuePickupCode, readOpenItemIds} from '../../pickups/pickupCodes';
import {getOwnedDocument} from '../../shared/database';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo} from '../../shared/pageLinks';
import {offerNewCode} from '../newCode/handleNewCodeLink';
import {MISSING_ITEMS_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {getSubmissionId} from '../submission';
import {withRateLimit, type PageRateLimit} from '../withRateLimit';
import {ITEMS_GONE_PAGE, buildCodePage, buildInTransitPage, buildOnMyWayFormPage} from './onMyWayPages';

/** Each press leaves one more live code that a guess can match. */
const ON_MY_WAY_LIMIT: PageRateLimit = {
  name: 'on-my-way',
  maxCount: 3,
  windowMs: HOUR_MS,
  advice: 'You can use the last code that we showed you, or give your name at the desk.',
};

/** Returns those of the e-mail's items that are still open. The document of the e-mail's own code lists them. */
function findOpenEmailItemIds(dependencies: Dependencies, {orgId, recipientId, codeId}: LinkTo<'on_my_way'>) {
  return dependencies.database.firestore.runTransaction(
    async transaction => {
      const {itemIds} = getOwnedDocument(await transaction.get(getPickupCodes(dependencies).doc(codeId)), orgId);
      return readOpenItemIds(dependencies, transaction, recipientId, itemIds);
    },
    {readOnly: true},
  );
}

/** E-mails get forwarded, so the link and the code that it shows both end with the items of the link's own e-mail. */
export async function handleOnMyWayLink(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  link: LinkTo<'on_my_way'>,
): Promise<Page> {
  const {token, organisation, recipient, form} = pageRequest;
  const itemIds = await findOpenEmailItemIds(dependencies, link);
  if (itemIds.length === 0) return offerNewCode(dependencies, pageRequest, ITEMS_GONE_PAGE);
  const announcedItems = await findAnnouncedItems(dependencies.database, recipient.orgId, recipient.id);
  const items = announcedItems.filter(item => !item.isMissing);
  if (announcedItems.length > 0 && items.length === 0) return MISSING_ITEMS_PAGE;
  if (items.length > 0 && items.every(item => item.transfer)) return buildInTransitPage(organisation, items);
  if (!form) return buildOnMyWayFormPage(organisation, items);

  return withRateLimit(dependencies, ON_MY_WAY_LIMIT, pageRequest, async () => {
    // A reload gets the same code, and therefore does not extend the hour.
    const sourceId = getSubmissionId(dependencies, token, form);
    const {code, expiresAt} = await issuePickupCode(dependencies, recipient, {sourceId, itemIds});
    const [isExpected, qrCode] = await Promise.all([
      saveExpectedPickup(dependencies, recipient, items, expiresAt - PICKUP_CODE_LIFETIME_MS),
      createQrCodeImage({recipientId: recipient.id, code}),
    ]);
    return buildCodePage({code, qrCode, expiresAt, organisation, items, isExpected});
  });
}
