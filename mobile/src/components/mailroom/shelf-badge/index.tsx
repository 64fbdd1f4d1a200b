import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {useFontScale} from '@app/theme/useFontScale';
import {useStyles} from './styles';

const MAX_LARGE_TEXT_LENGTH = 3;
const MAX_SINGLE_LINE_LENGTH = 6;
const MAX_BADGE_WIDTH = 84;

/** Text that wraps by itself keeps the badge at its maximum width; an explicit line break lets the badge shrink. */
function insertLineBreak(location: string): string {
  return location.length > MAX_SINGLE_LINE_LENGTH ? location.replace(' ', '\n') : location;
}

export function ShelfBadge({location}: {location: string | null}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const maxWidth = MAX_BADGE_WIDTH * useFontScale();
  if (!location) return null;
  const isShort = location.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <View style={[styles.badge, !isShort && styles.longBadge, {maxWidth}]}>
      <AppText variant="caption" color="textSecondary">
        {t('common.shelf')}
      </AppText>
      <AppText
        variant={isShort ? 'heading' : 'body'}
        weight="bold"
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {insertLineBreak(location)}
      </AppText>
    </View>
  );
}
