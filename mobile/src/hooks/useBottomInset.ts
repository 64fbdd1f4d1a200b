import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_BAR_CURVE_HEIGHT} from '@app/theme/tokens';

export function useIsInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The space to leave at the bottom of a screen: for the tab bar's raised curve, or else for the home indicator. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useIsInTabs() ? TAB_BAR_CURVE_HEIGHT : bottom;
}
