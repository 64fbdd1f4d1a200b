import type {Item} from '@postnook/domain/items/item';
import {isLowConfidence, type LabelFieldName} from '@postnook/domain/labels/labelFields';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {useStyles} from './styles';

interface LabelFieldGridProps {
  item: Item;
  fieldNames: LabelFieldName[];
}

/** The item's fields that have a value, in two columns where they fit. Those read with low confidence are highlighted. */
export function LabelFieldGrid({item, fieldNames}: LabelFieldGridProps) {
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
            <AppText variant="label" weight="bold" selectable>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
