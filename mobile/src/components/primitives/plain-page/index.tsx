import {StatusBar} from 'expo-status-bar';
import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

/** A scrolling page inside the safe area, without a header, for states that show outside the navigator. */
export function PlainPage({children}: PropsWithChildren) {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}
