import {setAwayCallable} from '@postnook/domain/away/callables';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {Sheet} from '@app/components/primitives/sheet';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {joinParts} from '@app/utils/format';
import {showToast} from '@app/utils/toast';
import {useAwayDate, useEndDateFormatter} from '../../hooks/useRecipientStatus';
import {EndDatePicker} from '../EndDatePicker';

interface AwayFormProps {
  recipient: Recipient;
  onClose: () => void;
}

function AwayForm({recipient, onClose}: AwayFormProps) {
  const {t} = useTranslation();
  const formatEndDate = useEndDateFormatter();
  const storedDate = useAwayDate(recipient);
  const [selectedDate, setSelectedDate] = useState(storedDate);
  const name = getDisplayName(recipient);
  const {mutate, isPending, variables} = useCallableMutation(setAwayCallable, {
    onSuccess({heldCount, perishableCount}, {endDate}) {
      onClose();
      if (!endDate) return showToast('success', t('recipientStatus.away.ended', {name}));
      const counts = joinParts(
        heldCount > 0 && t('recipientStatus.away.held', {count: heldCount}),
        perishableCount > 0 && t('recipientStatus.away.perishable', {count: perishableCount}),
      );
      const title = t('recipientStatus.away.saved', {name, date: formatEndDate(endDate)});
      showToast(perishableCount > 0 ? 'info' : 'success', title, counts);
    },
  });

  return (
    <>
      <AppText color="textSecondary">{t('recipientStatus.away.message')}</AppText>
      <EndDatePicker value={selectedDate} onChange={setSelectedDate} />
      <Column gap="xs">
        <AppButton
          label={
            selectedDate
              ? t('recipientStatus.away.save', {date: formatEndDate(selectedDate)})
              : t('recipientStatus.away.chooseDate')
          }
          requiresConnection
          disabled={!selectedDate}
          isLoading={isPending && variables.endDate !== null}
          onPress={() => mutate({recipientId: recipient.id, endDate: selectedDate})}
        />
        {storedDate && (
          <AppButton
            variant="secondary"
            label={t('recipientStatus.away.end')}
            requiresConnection
            isLoading={isPending && variables.endDate === null}
            onPress={() => mutate({recipientId: recipient.id, endDate: null})}
          />
        )}
      </Column>
    </>
  );
}

export function AwaySheet({recipient, isVisible, onClose}: AwayFormProps & {isVisible: boolean}) {
  const {t} = useTranslation();
  const title = t('recipientStatus.away.sheetTitle', {name: getDisplayName(recipient)});
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <AwayForm recipient={recipient} onClose={onClose} />
    </Sheet>
  );
}
