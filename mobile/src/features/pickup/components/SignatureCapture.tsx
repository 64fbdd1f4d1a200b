import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {FullScreenModal} from '@app/components/primitives/full-screen-modal';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column} from '@app/components/primitives/layout';
import {Screen} from '@app/components/mailroom/screen';
import {useServices} from '@app/hooks/contexts';
import {useStyles} from './styles';

interface SignatureCaptureProps {
  statement: string;
  onCapture: (pngBase64: string) => void;
  onClose: () => void;
}

/** Covers the whole screen, so that a stroke scrolls nothing and the signer sees nobody else's items. */
export function SignatureCapture({statement, onCapture, onClose}: SignatureCaptureProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {SignaturePad} = useServices();
  const [pngBase64, setPngBase64] = useState<string | null>(null);
  const [clearCount, setClearCount] = useState(0);

  function clearSignature(): void {
    setPngBase64(null);
    setClearCount(clearCount + 1);
  }

  return (
    <FullScreenModal onClose={onClose}>
      <Screen
        title={t('pickup.signature.padTitle')}
        headerLeft={<IconButton icon={X} color="onDark" label={t('common.close')} onPress={onClose} />}
        isScrollable={false}
        footer={
          <AppButton
            label={t('common.done')}
            icon={Check}
            disabled={!pngBase64}
            onPress={() => pngBase64 && onCapture(pngBase64)}
          />
        }
      >
        <Column fill gap="sm" justify="center" style={styles.signaturePage}>
          <AppText variant="title" align="center">
            {statement}
          </AppText>
          <View style={[styles.signaturePad, styles.paper]}>
            <SignaturePad key={clearCount} onChange={setPngBase64} />
            <View style={styles.signatureLine} />
          </View>
          <AppButton
            label={t('common.clear')}
            icon={Eraser}
            variant="link"
            size="compact"
            disabled={!pngBase64}
            onPress={clearSignature}
          />
        </Column>
      </Screen>
    </FullScreenModal>
  );
}
