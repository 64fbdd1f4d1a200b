import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {TouchableCard} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {useOpenRequestCount} from '@app/features/requests/hooks/useOpenRequestCount';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {useOpenPackages} from '../hooks/useOpenPackages';
import {Count} from './Count';
import {useStyles} from './styles';

interface CountTileProps {
  name: string;
  value: number | undefined;
  onPress: () => void;
}

function CountTile({name, value, onPress}: CountTileProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <TouchableCard
      label={t('home.countLabel', {name, value: value ?? t('common.loading')})}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.halfWidthTile]}
    >
      <Count value={value} />
      <AppText variant="caption" color="textSecondary">
        {name}
      </AppText>
    </TouchableCard>
  );
}

export function CountTiles({counts}: {counts: HomeCounts | undefined}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPackages = useOpenPackages();
  return (
    <Row gap="xs" align="stretch" wrap>
      <CountTile
        name={t('home.awaitingNotification')}
        value={counts?.awaitingNotification}
        onPress={() => openPackages('awaiting_notification')}
      />
      <CountTile
        name={t('home.awaitingPickup')}
        value={counts?.awaitingPickup}
        onPress={() => openPackages('awaiting_pickup')}
      />
      <CountTile name={t('home.held')} value={counts?.held} onPress={() => openPackages('held')} />
      <CountTile
        name={t('home.openRequests')}
        value={useOpenRequestCount()}
        onPress={() => navigation.navigate('Tabs', {screen: 'Requests'})}
      />
    </Row>
  );
}
