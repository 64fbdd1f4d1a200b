import {useNavigation} from '@react-navigation/native';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {Card} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column, Row} from '@app/components/primitives/layout';
import {MediaImage} from '@app/components/mailroom/media-image';
import {Touchable} from '@app/components/primitives/touchable';
import {useMembership} from '@app/hooks/contexts';
import {formatDayAndTime, joinParts} from '@app/utils/format';
import {usePickupProofQuery} from '../hooks/useItemDetailQueries';
import {CardPlaceholder} from './CardPlaceholder';
import {useStyles} from './PickupProofCard.styles';

function ProofDetails({proof}: {proof: PickupProof}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timeZone} = useMembership().organisation;
  const {method, evidenceKey} = proof;

  return (
    <>
      <Row gap="sm">
        {proof.collectedById ? <Avatar name={proof.collectedByName} /> : <IconTile icon={Truck} tone="info" />}
        <Column fill>
          <AppText weight="bold">{t('packages.proof.collectedBy', {name: proof.collectedByName})}</AppText>
          <AppText variant="label">{t(`packages.proof.methods.${method}`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              formatDayAndTime(proof.at, timeZone),
              proof.staffName,
              proof.itemIds.length > 1 && t('common.packageCount', {count: proof.itemIds.length}),
            )}
          </AppText>
        </Column>
      </Row>
      {evidenceKey && (
        <Touchable
          label={t('packages.proof.open')}
          onPress={() => navigation.navigate('PhotoViewer', {photoKey: evidenceKey})}
        >
          <MediaImage
            mediaKey={evidenceKey}
            contentFit={method === 'signature' ? 'contain' : 'cover'}
            style={[styles.evidence, method === 'signature' && styles.signature]}
          />
        </Touchable>
      )}
      {method === 'photo' && !evidenceKey && (
        <AppText variant="label" color="textSecondary">
          {t('packages.proof.photoDeleted')}
        </AppText>
      )}
    </>
  );
}

export function PickupProofCard({proofId}: {proofId: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {data: proof, error, retry} = usePickupProofQuery(proofId);
  if (proof === null) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        {t('packages.proof.title')}
      </AppText>
      {proof ? <ProofDetails proof={proof} /> : <CardPlaceholder error={error} onRetry={retry} />}
    </Card>
  );
}
