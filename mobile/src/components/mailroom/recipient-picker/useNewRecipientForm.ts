import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {formatLabelName} from '@postnook/domain/text/nameCase';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useId} from 'react';
import {useRecipient} from '@app/hooks/useRoster';
import {useAddedRecipientStore} from '@app/store/addedRecipientStore';

/** An outbound label names the sender, and a query with a digit is a unit or an id. */
function getProposedFields(query: string, item: Item | undefined) {
  const isInbound = item?.direction === 'inbound';
  const labelName = isInbound ? item.recipientNameRaw : item?.senderName;
  return {
    name: formatLabelName(labelName ?? (/\d/.test(query) ? '' : query)),
    unit: (isInbound && item.unitRaw) || '',
  };
}

/** Returns a function that opens the recipient form. `onAdded` runs once the roster has the person who was saved. */
export function useNewRecipientForm(onAdded: (recipient: Recipient, householdName: string | null) => void) {
  const navigation = useNavigation();
  const pickerId = useId();
  const added = useAddedRecipientStore(state => (state.added?.pickerId === pickerId ? state.added : null));
  const recipient = useRecipient(added?.recipientId);

  const selectRecipient = useEffectEvent(onAdded);
  useEffect(() => {
    if (!added || !recipient) return;
    useAddedRecipientStore.setState({added: null});
    selectRecipient(recipient, added.householdName);
  }, [added, recipient]);

  return (query: string, item: Item | undefined) =>
    navigation.navigate('RecipientForm', {...getProposedFields(query, item), pickerId});
}
