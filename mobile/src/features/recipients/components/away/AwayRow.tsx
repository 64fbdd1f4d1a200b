import type {Recipient} from '@postnook/domain/recipients/recipient';
import Plane from 'lucide-react-native/icons/plane';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {useIsOnline} from '@app/hooks/useConnection';
import {useAwayDate, useEndDateFormatter} from '../../hooks/useRecipientStatus';
import {AwaySheet} from './AwaySheet';

/** Shows the recipient's absence, and lets any staff member set, change or end it. */
export function AwayRow({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isOnline = useIsOnline();
  const awayDate = useAwayDate(recipient);
  const formatEndDate = useEndDateFormatter();
  if (recipient.archived) return null;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Plane} tone={awayDate ? 'warning' : 'neutral'} />}
          title={
            awayDate ? t('recipientStatus.away.until', {date: formatEndDate(awayDate)}) : t('recipientStatus.away.set')
          }
          subtitle={t(awayDate ? 'recipientStatus.away.untilHint' : 'recipientStatus.away.hint')}
          disabled={!isOnline}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      <AwaySheet recipient={recipient} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
