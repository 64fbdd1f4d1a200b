import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {TouchableCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Row} from '@app/components/primitives/layout';
import {STATUS_APPEARANCE} from '@app/components/mailroom/status-pill';
import {useOpenRequestCount} from '@app/features/requests/hooks/useOpenRequestCount';
import type {Tone} from '@app/theme/themes';
import {useFontScale} from '@app/theme/useFontScale';
import {useOpenPackages} from '../hooks/useOpenPackages';
import {Count} from './Count';
import {useStyles} from './styles';

/** Grows with the text size, so that the tiles wrap before a word breaks. */
const MIN_TILE_WIDTH = 80;

interface CountTileProps {
  name: string;
  value: number | undefined;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

function CountTile({name, value, icon, tone, onPress}: CountTileProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const fontScale = useFontScale();
  return (
    <TouchableCard
      label={t('home.countLabel', {name, value: value ?? t('common.loading')})}
      onPress={onPress}
      style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}
    >
      <Row justify="space-between" wrap>
        <Count value={value} />
        <IconTile icon={icon} tone={tone} size={28} />
      </Row>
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
        name={t('home.awaitingPickup')}
        value={counts?.awaitingPickup}
        {...STATUS_APPEARANCE.awaiting_pickup}
        onPress={() => openPackages('awaiting_pickup')}
      />
      <CountTile
        name={t('home.held')}
        value={counts?.held}
        {...STATUS_APPEARANCE.held}
        onPress={() => openPackages('held')}
      />
      <CountTile
        name={t('home.openRequests')}
        value={useOpenRequestCount()}
        icon={Inbox}
        tone="warning"
        onPress={() => navigation.navigate('Tabs', {screen: 'Requests'})}
      />
    </Row>
  );
}
