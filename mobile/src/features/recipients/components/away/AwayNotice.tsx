import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Plane from 'lucide-react-native/icons/plane';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useAwayDate, useEndDateFormatter} from '../../hooks/useRecipientStatus';

/** Says what the absence of `recipient` means for their open `item`. */
export function AwayNotice({item, recipient}: {item: Item; recipient: Recipient}) {
  const {t} = useTranslation();
  const awayDate = useAwayDate(recipient);
  const formatEndDate = useEndDateFormatter();
  if (!awayDate) return null;

  const title = t('recipientStatus.away.itemTitle', {name: getDisplayName(recipient), date: formatEndDate(awayDate)});
  if (item.perishable && item.status !== 'held') {
    return <Notice tone="danger" icon={Snowflake} title={title} message={t('recipientStatus.away.itemPerishable')} />;
  }
  const message = item.status === 'awaiting_notification' ? t('recipientStatus.away.itemWillBeHeld') : null;
  return <Notice tone="info" icon={Plane} title={title} message={message} />;
}
