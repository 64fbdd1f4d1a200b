import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Column} from '@app/components/layout';
import {useRuntime} from '@app/hooks/contexts';
import {useTheme} from '@app/theme/ThemeContext';

function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column fill style={{backgroundColor: colors.page}}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.reload'), onPress: resetErrorBoundary}}
      />
    </Column>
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
