import {StyleSheet} from 'react-native';
import {useTheme} from './ThemeContext';
import {darkTheme, lightTheme, type Theme} from './themes';

/** Returns a hook that gives the styles of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(getStyles: (theme: Theme) => Styles) {
  const lightStyles = StyleSheet.create(getStyles(lightTheme));
  const darkStyles = StyleSheet.create(getStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
