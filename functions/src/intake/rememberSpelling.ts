import {getItemSpans} from '@postnook/domain/intake/itemMatch';
import type {Item} from '@postnook/domain/items/item';
import {addAlias, canSaveAlias} from '@postnook/domain/matching/alias';
import {createCandidateFinder} from '../matching/matchItem';
import {rematchItems} from '../matching/rematchItems';
import {readRecipient, writeRecipient} from '../recipients/recipientWriter';
import type {Dependencies} from '../shared/dependencies';

/**
 * Saves the name on the label of `item` as an alias of its recipient, if that makes the label match them, and matches
 * the other open labels again. Returns whether the recipient has the alias.
 */
export async function rememberSpelling(dependencies: Dependencies, item: Item): Promise<boolean> {
  const {orgId, direction, recipientId, recipientNameRaw: alias} = item;
  if (direction !== 'inbound' || !recipientId || !alias) return false;

  const recipientWithAlias = await dependencies.database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
    if (recipient.aliases.includes(alias)) return recipient;
    const canSave = await canSaveAlias(
      alias,
      recipient,
      getItemSpans(item),
      createCandidateFinder(dependencies, orgId),
    );
    return canSave ? writeRecipient(dependencies, transaction, addAlias(recipient, alias)) : null;
  });
  if (recipientWithAlias) await rematchItems(dependencies, orgId, recipientWithAlias);
  return recipientWithAlias !== null;
}
