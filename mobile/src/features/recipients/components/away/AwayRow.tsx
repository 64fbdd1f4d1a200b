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

/** Shows the recipient's absence, if any, and lets any staff member change or end it. */
export function AwayRow({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isOnline = useIsOnline();
  const awayDate = useAwayDate(recipient);
  const formatEndDate = useEndDateFormatter();

  return (
    <>
      {awayDate && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Plane} tone="warning" />}
            title={t('recipientStatus.away.until', {date: formatEndDate(awayDate)})}
            subtitle={t('recipientStatus.away.untilHint')}
            disabled={!isOnline}
            onPress={() => setIsEditing(true)}
          />
        </ListCard>
      )}
      <AwaySheet recipient={recipient} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
