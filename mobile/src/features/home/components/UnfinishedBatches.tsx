import {useNavigation} from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useNow} from '@app/hooks/useNow';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import type {UnfinishedBatch} from '../hooks/useHomeQueries';

export function UnfinishedBatches({batches}: {batches: UnfinishedBatch[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Section title={t('home.batches.title')}>
      <ListCard>
        {batches.map(({id, itemCount, staffName, createdAt}) => (
          <ListRow
            key={id}
            leading={<IconTile icon={Layers} tone="accent" />}
            title={t('home.batches.resume', {count: itemCount})}
            subtitle={joinParts(staffName ?? t('home.batches.onThisPhone'), formatTimeAgo(createdAt, now))}
            onPress={() => navigation.navigate('BatchReview', {batchId: id})}
          />
        ))}
      </ListCard>
    </Section>
  );
}
