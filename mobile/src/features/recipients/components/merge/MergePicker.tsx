import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {MergeSheet} from './MergeSheet';

interface MergePickerProps {
  recipient: Recipient;
  isVisible: boolean;
  onClose: () => void;
}

/** Picks the other record of `recipient`, and then asks to confirm the merge. */
export function MergePicker({recipient, isVisible, onClose}: MergePickerProps) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Fixed when the second is picked, so that the choice does not change as the roster does.
  const [records, setRecords] = useState<[Recipient, Recipient] | null>(null);

  return (
    <>
      <RecipientPickerSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('recipientStatus.merge.pickTitle', {name: getDisplayName(recipient)})}
        excludedId={recipient.id}
        includeArchived
        onSelect={other => {
          setRecords([recipient, other]);
          onClose();
          setIsConfirming(true);
        }}
      />
      {records && <MergeSheet records={records} isVisible={isConfirming} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
