import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useRecipient} from '@app/hooks/useRoster';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {formatBuildingAndUnit, joinParts} from '@app/utils/format';
import {formatShipment, getEntryHeading} from '../entryText';
import {ParcelAdvice, type ParcelAdviceProps} from './ParcelAdvice';
import {useStyles} from './ParcelCard.styles';

const DETAIL_PROPS = {variant: 'label', color: 'textSecondary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE} as const;

function NumberTile({packageNumber}: {packageNumber: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const label = t('intake.scan.writeNumber', {number: packageNumber});
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.numberTile}>
      <AppText variant="label" weight="bold" color="onAccent" maxFontSizeMultiplier={1}>
        {t('intake.scan.write')}
      </AppText>
      <AppText weight="bold" color="onAccent" maxFontSizeMultiplier={1} style={styles.number}>
        {packageNumber}
      </AppText>
    </View>
  );
}

/** The package in hand, over the camera: its number, its recipient and the advice. */
export function ParcelCard({entry, details, onMove}: ParcelAdviceProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {id, item, packageNumber} = entry;
  const recipient = useRecipient(item?.recipientId);
  const {name, unit} = getEntryHeading(entry, recipient);
  const buildingAndUnit = formatBuildingAndUnit(recipient?.building, unit);
  const caption = joinParts(
    item && formatShipment(item),
    details.location && t('common.shelfName', {shelf: details.location}),
  );

  return (
    <View style={styles.card}>
      {packageNumber === null ? <Thumbnail item={item} captureId={id} /> : <NumberTile packageNumber={packageNumber} />}
      <Column fill>
        <NameText
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          suffix={buildingAndUnit ? <AppText {...DETAIL_PROPS}>{buildingAndUnit}</AppText> : null}
        >
          {name}
        </NameText>
        {caption ? (
          <AppText {...DETAIL_PROPS} numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
        <ParcelAdvice entry={entry} details={details} recipient={recipient} onMove={onMove} />
      </Column>
    </View>
  );
}
