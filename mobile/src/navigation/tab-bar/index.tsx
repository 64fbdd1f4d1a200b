import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Touchable} from '@app/components/primitives/touchable';
import {useOpenRequestCount} from '@app/features/requests/hooks/useOpenRequestCount';
import {useTheme} from '@app/theme/ThemeContext';
import {space} from '@app/theme/tokens';
import type {TabRoutes} from '../routes';
import {useStyles} from './styles';
import {CurvedBackground} from './CurvedBackground';

const TAB_ICONS = {Home: House, Packages: Package, Requests: Inbox, Analytics: ChartColumn, SettingsTab: Settings};
const MAX_BADGE_COUNT = 99;
/** Five labels share one row, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

function isTabName(name: string): name is keyof TabRoutes {
  return name in TAB_ICONS;
}

function TabLabel({text, isSelected = false}: {text: string; isSelected?: boolean}) {
  return (
    <AppText
      variant="caption"
      weight="bold"
      color={isSelected ? 'accentText' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {text}
    </AppText>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const openRequestCount = useOpenRequestCount() ?? 0;

  const tabs = state.routeNames.filter(isTabName).map(name => {
    const Icon = TAB_ICONS[name];
    const isSelected = state.routes[state.index]?.name === name;
    const label = t(`common.tabs.${name}`);
    const badgeCount = name === 'Requests' ? openRequestCount : 0;
    return (
      <Touchable
        key={name}
        role="tab"
        label={badgeCount > 0 ? t('common.tabs.withBadge', {name: label, count: badgeCount}) : label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View>
          <Icon size={22} color={isSelected ? colors.accentText : colors.textSecondary} />
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <AppText variant="caption" weight="bold" color="onDark" allowFontScaling={false}>
                {Math.min(badgeCount, MAX_BADGE_COUNT)}
              </AppText>
            </View>
          )}
        </View>
        <TabLabel text={label} isSelected={isSelected} />
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, space.xxs)}]}>
      <CurvedBackground />
      {tabs.slice(0, 2)}
      <Touchable label={t('common.tabs.scanLabel')} onPress={() => navigation.navigate('Scan')} style={styles.scanTab}>
        <View style={styles.scanButton}>
          <ScanLine size={24} color={colors.onPrimary} />
        </View>
        <TabLabel text={t('common.tabs.Scan')} />
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}
