import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/primitives/empty-state';
import {PlainPage} from '@app/components/primitives/plain-page';
import {useRuntime} from '@app/hooks/contexts';

function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <PlainPage>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.reload'), onPress: resetErrorBoundary}}
      />
    </PlainPage>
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
