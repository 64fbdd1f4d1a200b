import type {Item} from '@postnook/domain/items/item';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ItemRow} from '@app/components/mailroom/item-row';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {Section} from '@app/components/primitives/section';
import {SuccessHeader} from '@app/components/primitives/success-header';
import type {CheckCounts} from './FinishButton';

/** The rest are under Needs attention. */
const MAX_LISTED_ITEM_COUNT = 20;

interface CheckResultProps {
  shelf: string;
  counts: CheckCounts;
  items: Item[];
}

export function CheckResult({shelf, counts, items}: CheckResultProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const missingItems = items.filter(item => item.isMissing).slice(0, MAX_LISTED_ITEM_COUNT);
  const completeText =
    counts.foundCount > 0 ? t('shelves.result.allFound', {count: counts.foundCount}) : t('shelves.result.empty');

  return (
    <Screen
      title={t('shelves.check.title', {shelf})}
      footer={<AppButton label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SuccessHeader
        title={t('shelves.result.title', {shelf})}
        message={counts.missingCount > 0 ? t('shelves.result.someMissing', counts) : completeText}
      />
      {missingItems.length > 0 && (
        <Section title={t('shelves.missing.pill')}>
          {missingItems.map(item => (
            <ItemRow key={item.id} item={item} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
