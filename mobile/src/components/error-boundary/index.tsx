import {StatusBar} from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState} from '@app/components/empty-state';
import {useRuntime} from '@app/hooks/contexts';
import {useTheme} from '@app/theme/ThemeContext';

function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  return (
    <SafeAreaView style={{flex: 1, backgroundColor: colors.page}}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={{flexGrow: 1}}>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{label: t('common.crash.reload'), onPress: resetErrorBoundary}}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

export function AppErrorBoundary({children}: PropsWithChildren) {
  const {services, sessionService} = useRuntime();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={error => services.reportError(error)}
      onReset={sessionService.markSessionRestored}
    >
      {children}
    </ErrorBoundary>
  );
}
