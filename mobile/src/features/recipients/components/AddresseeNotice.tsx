import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import {useRecipient} from '@app/hooks/useRoster';
import {useMovedOutAddressee} from '../hooks/useRecipientStatus';
import {AwayNotice} from './away/AwayNotice';
import {MovedOutNotice} from './moved-out/MovedOutNotice';

/** Shows when the addressee of an open inbound item has moved out or is away. */
export function AddresseeNotice({item}: {item: Item}) {
  const recipient = useRecipient(item.recipientId);
  const movedOutAddressee = useMovedOutAddressee(item);
  if (movedOutAddressee) return <MovedOutNotice item={item} addressee={movedOutAddressee} />;
  if (!recipient || item.direction === 'outbound' || isClosedStatus(item.status)) return null;
  return <AwayNotice item={item} recipient={recipient} />;
}
