import {useNavigation} from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useNow} from '@app/hooks/useNow';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {isBatchListFull, usePackageCount, type UnfinishedBatch} from '../hooks/useUnfinishedBatches';

function BatchRow({batch}: {batch: UnfinishedBatch}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const count = usePackageCount(batch);
  return (
    <ListRow
      leading={<IconTile icon={Layers} tone="accent" />}
      title={t('home.batches.resume', {count})}
      subtitle={joinParts(batch.staffName ?? t('home.batches.onThisPhone'), formatTimeAgo(batch.createdAt, now))}
      onPress={() => navigation.navigate('BatchReview', {batchId: batch.id})}
    />
  );
}

export function UnfinishedBatches({batches}: {batches: UnfinishedBatch[]}) {
  const {t} = useTranslation();
  return (
    <Section title={t('home.batches.title')}>
      <ListCard>
        {batches.map(batch => (
          <BatchRow key={batch.id} batch={batch} />
        ))}
      </ListCard>
      {isBatchListFull(batches) && (
        <AppText variant="label" color="textSecondary">
          {t('home.batches.more')}
        </AppText>
      )}
    </Section>
  );
}
