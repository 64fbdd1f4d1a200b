import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {estimateWordWidth, fitFontSize} from '@app/theme/fitWords';
import {typeScale} from '@app/theme/tokens';
import {useFontScale} from '@app/theme/useFontScale';
import {useStyles} from './styles';

const MAX_LARGE_TEXT_LENGTH = 3;
const MAX_SINGLE_LINE_LENGTH = 6;
const MIN_WRAP_WIDTH = 68;
/** The share of the window's width that a shelf's name may take. */
export const MAX_WINDOW_FRACTION = 0.5;

/** Text that wraps by itself keeps the badge at its maximum width; an explicit line break lets the badge shrink. */
export function insertLineBreak(location: string): string {
  return location.length > MAX_SINGLE_LINE_LENGTH ? location.replace(' ', '\n') : location;
}

export function ShelfBadge({location}: {location: string | null}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const windowWidth = useWindowDimensions().width;
  if (!location) return null;
  const isShort = location.length <= MAX_LARGE_TEXT_LENGTH;
  const variant = isShort ? 'heading' : 'body';
  const fontSize = fitFontSize(location, typeScale[variant].fontSize, fontScale, windowWidth * MAX_WINDOW_FRACTION);
  const wordWidth = Math.min(estimateWordWidth(location) * fontSize * fontScale, windowWidth * MAX_WINDOW_FRACTION);
  const maxWidth = Math.max(MIN_WRAP_WIDTH * fontScale, wordWidth);
  return (
    <View style={[styles.badge, !isShort && styles.longBadge]}>
      <AppText variant="caption" color="textSecondary">
        {t('common.shelf')}
      </AppText>
      <AppText
        variant={variant}
        weight="bold"
        align="center"
        numberOfLines={3}
        style={[styles.name, {fontSize, maxWidth}]}
      >
        {insertLineBreak(location)}
      </AppText>
    </View>
  );
}
