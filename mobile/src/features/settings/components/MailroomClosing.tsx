import {closeMailroomCallable, reopenMailroomCallable} from '@postnook/domain/mailrooms/callables';
import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Notice} from '@app/components/primitives/notice';
import {FieldError} from '@app/components/primitives/text-field';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {showToast} from '@app/utils/toast';

export function CloseMailroomRow({mailroom: {id: mailroomId, name}}: {mailroom: Mailroom}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending, error, reset} = useCallableMutation(closeMailroomCallable, {
    onSuccess() {
      setIsConfirming(false);
      showToast('success', t('mailrooms.closing.done', {name}));
    },
    onError: undefined,
  });

  function openSheet(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('mailrooms.closing.row')}
          titleColor="error"
          leading={<IconTile icon={DoorClosed} tone="danger" />}
          trailing={null}
          onPress={openSheet}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('mailrooms.closing.title', {name})}
        message={t('mailrooms.closing.message')}
        confirmLabel={t('mailrooms.closing.confirm')}
        isDestructive
        isLoading={isPending}
        requiresConnection
        onConfirm={() => mutate({mailroomId})}
      >
        {error && <FieldError message={getErrorMessage(error)} />}
      </ConfirmSheet>
    </>
  );
}

export function ClosedMailroomNotice({mailroom: {id: mailroomId, name}}: {mailroom: Mailroom}) {
  const {t} = useTranslation();
  const {mutate, isPending} = useCallableMutation(reopenMailroomCallable, {
    onSuccess: () => showToast('success', t('mailrooms.reopening.done', {name})),
  });
  return (
    <Column gap="xs">
      <Notice
        tone="warning"
        icon={DoorClosed}
        title={t('mailrooms.reopening.title')}
        message={t('mailrooms.reopening.message')}
      />
      <AppButton
        label={t('mailrooms.reopening.confirm')}
        variant="secondary"
        isLoading={isPending}
        requiresConnection
        onPress={() => mutate({mailroomId})}
      />
    </Column>
  );
}
