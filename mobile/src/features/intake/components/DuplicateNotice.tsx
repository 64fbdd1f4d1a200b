import {keepDuplicateCallable} from '@postnook/domain/intake/callables';
import {findOriginalItem} from '@postnook/domain/intake/duplicates';
import type {Item} from '@postnook/domain/items/item';
import {isActionAllowed} from '@postnook/domain/items/status';
import {isArrivalScan} from '@postnook/domain/transfers/transferChange';
import {StackActions, useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {ArrivalScanNotice} from '@app/features/transfers/components/ArrivalScanNotice';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {space} from '@app/theme/tokens';
import {useDuplicateCandidates} from '../hooks/useDuplicateCandidates';
import {useRemoveEntryMutation} from '../hooks/useRemoveEntryMutation';

const BUTTON_PROPS = {variant: 'secondary', size: 'compact'} as const;

export function DuplicateNotice({item, original}: {item: Item; original: Item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const removeEntry = useRemoveEntryMutation();
  const keepDuplicate = useCallableMutation(keepDuplicateCallable);
  const isHeldBack = item.status === 'unmatched' || item.status === 'awaiting_notification';
  const originalScreenName = original.status === 'draft' ? 'OutboundReview' : 'ItemDetail';
  if (isArrivalScan(item, original)) return <ArrivalScanNotice copy={item} original={original} />;

  return (
    <Notice
      tone="warning"
      icon={Copy}
      title={t('intake.card.duplicate')}
      message={t(isHeldBack ? 'intake.card.duplicateHeldBack' : 'intake.card.duplicateHint')}
    >
      <Row gap="xs" wrap style={{marginTop: space.xs}}>
        <AppButton
          {...BUTTON_PROPS}
          label={t('intake.card.viewOriginal')}
          onPress={() => navigation.dispatch(StackActions.push(originalScreenName, {itemId: original.id}))}
        />
        <AppButton
          {...BUTTON_PROPS}
          label={t('intake.card.keepDuplicate')}
          requiresConnection
          isLoading={keepDuplicate.isPending}
          onPress={() => keepDuplicate.mutate({itemId: item.id})}
        />
        {isActionAllowed(item.status, 'remove') && (
          <AppButton
            {...BUTTON_PROPS}
            label={t('intake.card.removeDuplicate')}
            icon={Trash}
            requiresConnection
            isLoading={removeEntry.isPending}
            onPress={() => removeEntry.mutate(item.id)}
          />
        )}
      </Row>
    </Notice>
  );
}

/** Shows the notice while `item` seems to be a copy, on a screen of that one item. */
export function LiveDuplicateNotice({item}: {item: Item}) {
  const original = findOriginalItem(item, useDuplicateCandidates([item]));
  return original ? <DuplicateNotice item={item} original={original} /> : null;
}
