import type {Item} from '@postnook/domain/items/item';
import {isLowConfidence, type LabelFieldName} from '@postnook/domain/labels/labelFields';
import {normalizeText} from '@postnook/domain/text/normalize';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {useFontScale} from '@app/theme/useFontScale';
import {formatTrackingSuffix} from '@app/utils/format';
import {useStyles} from './styles';

const MIN_COMPACT_CELL_WIDTH = 110;

interface LabelFieldGridProps {
  item: Item;
  fieldNames: LabelFieldName[];
  /** Shortens the tracking number, and shows a retailer that the sender's name includes only once. */
  isCompact?: boolean;
}

/** The item's fields that have a value, in two columns where they fit. Those read with low confidence are highlighted. */
export function LabelFieldGrid({item, fieldNames, isCompact = false}: LabelFieldGridProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const compactCellStyle = {flexBasis: MIN_COMPACT_CELL_WIDTH * useFontScale()};
  const {senderName, retailer} = item;
  const isRetailerMerged =
    isCompact && !!senderName && !!retailer && normalizeText(senderName).includes(normalizeText(retailer));
  return (
    <View style={styles.grid}>
      {fieldNames.map(name => {
        const value = item[name];
        if (!value || (isRetailerMerged && name === 'retailer')) return null;
        const needsCheck = isLowConfidence(item.fieldConfidence[name]);
        const field = t(`common.fields.${isRetailerMerged && name === 'senderName' ? 'senderAndRetailer' : name}`);
        return (
          <View key={name} style={[styles.cell, isCompact && compactCellStyle, needsCheck && styles.highlighted]}>
            <AppText variant="caption" color="textSecondary" tone={needsCheck ? 'warning' : undefined}>
              {needsCheck ? t('common.fields.needsCheck', {field}) : field}
            </AppText>
            <AppText
              variant="label"
              weight="bold"
              numberOfLines={isCompact && !needsCheck ? 1 : undefined}
              selectable={!isCompact}
            >
              {isCompact && name === 'trackingNumber' ? formatTrackingSuffix(value) : value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
