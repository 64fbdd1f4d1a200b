import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {useAppearance} from '@app/hooks/useAppearance';
import {ThemeContext} from '@app/theme/ThemeContext';
import {darkTheme, lightTheme} from '@app/theme/themes';

export function ThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const {appearance} = useAppearance();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
