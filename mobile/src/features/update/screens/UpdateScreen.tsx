import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {EmptyState} from '@app/components/primitives/empty-state';
import {Column} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {PlainPage} from '@app/components/primitives/plain-page';
import {useServices} from '@app/hooks/contexts';
import {useCaptures} from '@app/hooks/useCaptureQueue';

const NOTICE_STYLE = {alignSelf: 'stretch'} as const;

export function UpdateScreen() {
  const {t} = useTranslation();
  const {version} = useServices();
  const count = useCaptures().length;
  return (
    <PlainPage>
      <EmptyState icon={Download} title={t('update.title')} message={t('update.message')}>
        {count > 0 && (
          <Column style={NOTICE_STYLE}>
            <Notice
              tone="warning"
              icon={CloudUpload}
              title={t('update.waitingTitle', {count})}
              message={t('update.waitingMessage')}
            />
          </Column>
        )}
        <AppText variant="caption" color="textSecondary">
          {t('update.version', {version})}
        </AppText>
      </EmptyState>
    </PlainPage>
  );
}
