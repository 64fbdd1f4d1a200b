import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import Eraser from 'lucide-react-native/icons/eraser';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useRecipient} from '@app/hooks/useRoster';
import {useMovedOutAddressee} from '../hooks/useRecipientStatus';
import {AwayNotice} from './away/AwayNotice';
import {MovedOutNotice} from './moved-out/MovedOutNotice';

/** Shows when the addressee of an open inbound item has moved out or is away, and when an item's was erased. */
export function AddresseeNotice({item}: {item: Item}) {
  const {t} = useTranslation();
  const recipient = useRecipient(item.recipientId);
  const movedOutAddressee = useMovedOutAddressee(item);
  if (item.isErased) {
    return <Notice tone="neutral" icon={Eraser} title={t('erasure.item.title')} message={t('erasure.item.message')} />;
  }
  if (movedOutAddressee) return <MovedOutNotice item={item} addressee={movedOutAddressee} />;
  if (!recipient || item.direction === 'outbound' || isClosedStatus(item.status)) return null;
  return <AwayNotice item={item} recipient={recipient} />;
}
