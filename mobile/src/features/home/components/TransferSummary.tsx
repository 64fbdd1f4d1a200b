import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';

const ROWS = [
  {direction: 'incoming', icon: ArrowDownToLine, tone: 'warning'},
  {direction: 'outgoing', icon: Route, tone: 'neutral'},
] as const;

/** It renders nothing while no package is in transit to or from this mailroom. */
export function TransferSummary({counts}: {counts: HomeCounts['transfers']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rows = ROWS.filter(({direction}) => counts[direction] > 0);
  if (rows.length === 0) return null;
  return (
    <Section title={t('transfers.title')}>
      <ListCard>
        {rows.map(({direction, icon, tone}) => (
          <ListRow
            key={direction}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`transfers.home.${direction}`, {count: counts[direction]})}
            subtitle={t(`transfers.home.${direction}Hint`)}
            onPress={() => navigation.navigate('Transfers')}
          />
        ))}
      </ListCard>
    </Section>
  );
}
