import type {Item} from '@postnook/domain/items/item';
import {isLowConfidence, type LabelFieldName} from '@postnook/domain/labels/labelFields';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/app-text';
import {formatTrackingSuffix} from '@app/utils/format';
import {useStyles} from './styles';

interface LabelFieldGridProps {
  item: Item;
  fieldNames: LabelFieldName[];
  /** Shows only the end of the tracking number. */
  isCompact?: boolean;
}

/** The item's fields that have a value, in two columns. Those read with low confidence are highlighted. */
export function LabelFieldGrid({item, fieldNames, isCompact = false}: LabelFieldGridProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.grid}>
      {fieldNames.map(name => {
        const value = item[name];
        if (!value) return null;
        const needsCheck = isLowConfidence(item.fieldConfidence[name]);
        const field = t(`common.fields.${name}`);
        return (
          <View key={name} style={[styles.cell, needsCheck && styles.highlighted]}>
            <AppText variant="caption" color="textSecondary" tone={needsCheck ? 'warning' : undefined}>
              {needsCheck ? t('common.fields.needsCheck', {field}) : field}
            </AppText>
            <AppText variant="label" weight="bold" numberOfLines={isCompact ? 2 : undefined} selectable={!isCompact}>
              {isCompact && name === 'trackingNumber' ? formatTrackingSuffix(value) : value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
