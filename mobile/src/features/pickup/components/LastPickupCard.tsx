import Check from 'lucide-react-native/icons/check';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column, Row} from '@app/components/primitives/layout';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {playHaptic} from '@app/utils/haptics';
import type {RecordedPickup} from '../hooks/useRecordPickupMutation';
import {formatProof} from '../formatProof';
import {useStyles} from './styles';

/** Keeps the numbers and shelves in view on the scanner, because staff may confirm first and fetch afterwards. */
export function LastPickupCard({pickup: {proof, items}}: {pickup: RecordedPickup}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const title = t('pickup.success.title', {count: proof.itemIds.length});
  const badgedItems = items.filter(item => item.packageNumber !== null || item.location);
  useEffect(() => playHaptic('success'), []);
  useAnnouncement(title);

  return (
    <Card>
      <Row gap="sm">
        <IconTile icon={Check} tone="success" />
        <Column fill>
          <AppText weight="bold" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatProof(proof)}
          </AppText>
        </Column>
      </Row>
      {badgedItems.length > 0 && (
        <ScrollView horizontal contentContainerStyle={styles.badges}>
          {badgedItems.map(({id, packageNumber, location}) => (
            <PackageBadge key={id} packageNumber={packageNumber} location={location} />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}
