import type {Item} from '@postnook/domain/items/item';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';

/** Says why an item was not matched automatically. */
export function MatchDoubtNote({item: {matchDoubt}}: {item: Item}) {
  const {t} = useTranslation();
  return matchDoubt && <Notice tone="warning" icon={CircleHelp} title={t(`intake.doubt.${matchDoubt}`)} />;
}
