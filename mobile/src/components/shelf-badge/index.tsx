import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/app-text';
import {useFontScale} from '@app/theme/useFontScale';
import {useStyles} from './styles';

const MAX_LARGE_TEXT_LENGTH = 3;
const MAX_BADGE_WIDTH = 84;

export function ShelfBadge({location}: {location: string | null}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const maxWidth = MAX_BADGE_WIDTH * useFontScale();
  if (!location) return null;
  return (
    <View style={[styles.badge, {maxWidth}]}>
      <AppText variant="caption" color="textSecondary">
        {t('common.shelf')}
      </AppText>
      <AppText
        variant={location.length <= MAX_LARGE_TEXT_LENGTH ? 'heading' : 'body'}
        weight="bold"
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {location}
      </AppText>
    </View>
  );
}
