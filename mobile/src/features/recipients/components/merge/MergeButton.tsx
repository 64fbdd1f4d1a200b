import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useNavigation} from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {AppButton} from '@app/components/primitives/app-button';
import type {ScreenProps} from '@app/navigation/routes';
import {MergeSheet} from './MergeSheet';

/** On the recipient's screen, which follows a record that has been merged, here or on another phone, to its successor. */
export function MergeButton({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'RecipientDetail'>['navigation']>();
  const [openSheet, setOpenSheet] = useState<'picker' | 'confirmation' | null>(null);
  // Fixed when the second is picked, so that the choice does not change as the roster does.
  const [records, setRecords] = useState<[Recipient, Recipient] | null>(null);
  const {mergedIntoId} = recipient;

  useEffect(() => {
    if (mergedIntoId) navigation.setParams({recipientId: mergedIntoId});
  }, [navigation, mergedIntoId]);

  return (
    <>
      <AppButton
        variant="link"
        icon={Merge}
        label={t('recipientStatus.merge.action')}
        requiresConnection
        onPress={() => setOpenSheet('picker')}
      />
      <RecipientPickerSheet
        isVisible={openSheet === 'picker'}
        onClose={() => setOpenSheet(null)}
        title={t('recipientStatus.merge.pickTitle', {name: getDisplayName(recipient)})}
        excludedId={recipient.id}
        includeArchived
        onSelect={other => {
          setRecords([recipient, other]);
          setOpenSheet('confirmation');
        }}
      />
      {records && (
        <MergeSheet records={records} isVisible={openSheet === 'confirmation'} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
