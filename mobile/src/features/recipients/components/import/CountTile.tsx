import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable} from '@app/components/primitives/touchable';
import {useFontScale} from '@app/theme/useFontScale';
import {useStyles} from './CountTile.styles';

/** Grows with the text size, so that the tiles wrap before a label overflows. */
const MIN_TILE_WIDTH = 62;

interface CountTileProps {
  label: string;
  count: number;
  isSelected?: boolean;
  /** Makes the tile a tab. */
  onPress?: () => void;
}

export function CountTile({label, count, isSelected = false, onPress}: CountTileProps) {
  const styles = useStyles();
  const {i18n} = useTranslation();
  const countText = count.toLocaleString(i18n.language);
  const accessibilityLabel = `${label}: ${countText}`;
  const style = [styles.tile, {flexBasis: MIN_TILE_WIDTH * useFontScale()}, isSelected && styles.selected];
  const content = (
    <>
      <AppText variant="title" color={isSelected ? 'onPrimary' : 'text'}>
        {countText}
      </AppText>
      <AppText variant="caption" weight="bold" align="center" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable role="tab" label={accessibilityLabel} aria-selected={isSelected} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}
