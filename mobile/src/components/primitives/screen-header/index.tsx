import {useIsFocused, useNavigation} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import {StatusBar} from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@app/components/primitives/app-text';
import {DoodlePattern} from '@app/components/primitives/doodle-pattern';
import {IconButton} from '@app/components/primitives/icon-button';
import {useIsInTabs} from '@app/hooks/useBottomInset';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {useStyles} from './styles';

/** The navy gradient behind every header, reaching under the status bar unless `isBelowStatusBar` is set. */
export function HeaderBackground({isBelowStatusBar, children}: PropsWithChildren<{isBelowStatusBar?: boolean}>) {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.headerTop, colors.headerBottom]} style={{paddingTop: isBelowStatusBar ? 0 : top}}>
      {useIsFocused() && <StatusBar style="light" />}
      <DoodlePattern color={colors.onDark} opacity={0.08} />
      {children}
    </LinearGradient>
  );
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  /** One or two `IconButton`s with `color="onDark"`. */
  headerRight?: ReactNode;
}

export function ScreenHeader({title, subtitle, headerLeft, headerRight}: ScreenHeaderProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !useIsInTabs() && navigation.canGoBack();
  return (
    <HeaderBackground>
      <View style={styles.bar}>
        <View style={styles.side}>
          {headerLeft ??
            (hasBackButton && (
              <IconButton
                icon={ChevronLeft}
                color="onDark"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            ))}
        </View>
        <View style={styles.titles}>
          <AppText
            variant="title"
            color="onDark"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onDarkSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.side, styles.right]}>{headerRight}</View>
      </View>
    </HeaderBackground>
  );
}
