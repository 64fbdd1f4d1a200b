import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {MembershipContext} from '@app/hooks/contexts';
import {useCacheSavedAt} from '@app/hooks/useCacheSavedAt';
import {useCaptures} from '@app/hooks/useCaptureQueue';
import {useIsOnline, useIsServerResponding} from '@app/hooks/useConnection';
import {useNow} from '@app/hooks/useNow';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {useStyles} from './styles';

function useBannerContent(savedAt: number | undefined) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isServerResponding = useIsServerResponding();
  const isMember = useContext(MembershipContext) !== null;
  const cacheSavedAt = useCacheSavedAt();
  const now = useNow();
  const captures = useCaptures();
  const failedCount = captures.filter(({refusalCode, failureCode}) => refusalCode || (failureCode && isOnline)).length;
  const waitingCount = captures.length - failedCount;
  const waitingText = waitingCount > 0 ? t('common.connection.waiting', {count: waitingCount}) : null;
  const common = {waitingText, hasCaptures: captures.length > 0, note: null};

  // Only a member has listeners, whose next value ends "Not responding".
  if (!isOnline || (isMember && !isServerResponding)) {
    const state = t(isOnline ? 'common.connection.slow' : 'common.connection.offline');
    const time = savedAt || cacheSavedAt;
    const title = isMember && time ? t('common.connection.savedAt', {state, time: formatTimeAgo(time, now)}) : state;
    const note = isMember && !isOnline ? t('common.connection.changesPaused') : null;
    return {...common, tone: 'warning', icon: CloudOff, title, note} as const;
  }
  if (failedCount > 0) {
    return {
      ...common,
      tone: 'danger',
      icon: CircleAlert,
      title: t('common.connection.refused', {count: failedCount}),
    } as const;
  }
  return waitingText
    ? ({...common, tone: 'info', icon: CloudUpload, title: t('common.connection.uploading')} as const)
    : null;
}

/** Says when the app shows saved data, and how many photos wait. `savedAt` is the age of the screen's own data. */
export function ConnectionBanner({savedAt}: {savedAt?: number}) {
  const styles = useStyles();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const content = useBannerContent(savedAt);
  if (!content) return null;

  const {tone, icon: Icon, title, note, waitingText, hasCaptures} = content;
  const style = [styles.banner, {backgroundColor: tones[tone].fill}];
  const children = (
    <>
      <Icon size={17} color={tones[tone].text} />
      <Column fill>
        <AppText variant="label" weight="bold" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        {note && (
          <AppText variant="caption" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {note}
          </AppText>
        )}
      </Column>
      {waitingText && (
        <AppText variant="label" weight="bold" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {waitingText}
        </AppText>
      )}
    </>
  );

  return hasCaptures ? (
    <Touchable
      label={joinParts(title, waitingText, note)}
      onPress={() => navigation.navigate('UploadQueue')}
      style={style}
    >
      {children}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {children}
    </View>
  );
}
