import {getItemSpans} from '@postnook/domain/intake/itemMatch';
import type {Item} from '@postnook/domain/items/item';
import {createMemoryCandidateFinder} from '@postnook/domain/matching/memoryCandidates';
import {planRememberedLabel} from '@postnook/domain/matching/rememberLabel';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {splitWords} from '@postnook/domain/text/normalize';
import {searchRecipients} from '@postnook/domain/typeAhead/recipientIndex';
import {useQuery} from '@tanstack/react-query';
import {queryKeys} from '@app/hooks/queryKeys';
import {useRecipientIndex} from '@app/hooks/useRoster';

/** Returns the label's name if saving it for `recipient` would make the label of `item` match them, and else `null`. */
export function useAliasOffer(item: Item, recipient: Recipient | undefined): string | null {
  const index = useRecipientIndex();
  const spans = getItemSpans(item);
  const {data: alias} = useQuery({
    queryKey: queryKeys.recipients.aliasOffer(recipient, spans),
    async queryFn() {
      if (!recipient) return null;
      // Indexing a whole roster is slow on a phone, and only those who share a word with the label can affect its match.
      const words = new Set(spans.flatMap(({text}) => splitWords(text)).filter(word => word.length > 1));
      const candidates = new Set([...words].flatMap(word => searchRecipients(index, word, {includeArchived: true})));
      const label = await planRememberedLabel(item, recipient, createMemoryCandidateFinder([...candidates]));
      return label?.text ?? null;
    },
    networkMode: 'always',
    gcTime: 0,
    meta: {isPersisted: false},
  });
  return alias ?? null;
}
