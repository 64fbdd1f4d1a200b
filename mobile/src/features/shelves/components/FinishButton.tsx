import type {CallableResponse} from '@postnook/domain/shared/callable';
import {finishShelfCheckCallable} from '@postnook/domain/shelves/callables';
import {listObservations} from '@postnook/domain/shelves/checkDraft';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import type {ActiveCheck} from '../hooks/useShelfCheck';

export type CheckCounts = CallableResponse<typeof finishShelfCheckCallable>;

/** Asks first when anything is missing or still here by mistake. The draft stays until the server has answered. */
export function FinishButton({check, onFinished}: {check: ActiveCheck; onFinished: (counts: CheckCounts) => void}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending} = useCallableMutation(finishShelfCheckCallable, {
    onSuccess(counts) {
      check.deleteDraft();
      onFinished(counts);
    },
  });
  const missingCount = check.notSeenItems.length;
  const unexpectedCount = check.unexpectedItems.length;
  const completeLabel = t(check.items.length > 0 ? 'shelves.check.finishAllFound' : 'shelves.check.finish');

  function finishCheck(): void {
    setIsConfirming(false);
    mutate({...check.reference, observations: listObservations(check.draft, check.items)});
  }

  return (
    <>
      <AppButton
        label={missingCount > 0 ? t('shelves.check.finishMissing', {count: missingCount}) : completeLabel}
        icon={ClipboardCheck}
        isLoading={isPending}
        requiresConnection
        onPress={missingCount + unexpectedCount > 0 ? () => setIsConfirming(true) : finishCheck}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={missingCount > 0 ? t('shelves.finish.missingTitle', {count: missingCount}) : t('shelves.finish.title')}
        message={t(missingCount > 0 ? 'shelves.finish.missingMessage' : 'shelves.finish.message')}
        confirmLabel={t('shelves.finish.button')}
        cancelLabel={t('shelves.finish.keep')}
        requiresConnection
        onConfirm={finishCheck}
      >
        {unexpectedCount > 0 && (
          <Notice
            tone="warning"
            icon={CircleAlert}
            title={t('shelves.finish.unexpected', {count: unexpectedCount})}
            message={t('shelves.finish.unexpectedHint')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
