import {fromByteArray} from 'base64-js';
import {Image} from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {PhotoCapture} from '@app/components/mailroom/photo-capture';
import type {Evidence, EvidenceMethod} from '../hooks/useProofDraft';
import {SignatureCapture} from './SignatureCapture';
import {useStyles} from './styles';

const ICONS = {photo: Camera, signature: PenLine};

interface EvidenceProofProps {
  method: EvidenceMethod;
  collectorName: string;
  itemCount: number;
  evidence: Evidence | undefined;
  onCapture: (base64: string) => void;
}

/** Captures a photo or a signature, and shows it for checking. */
export function EvidenceProof({method, collectorName: name, itemCount, evidence, onCapture}: EvidenceProofProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isCapturing, setIsCapturing] = useState(false);
  const prompt = t(`pickup.${method}.prompt`, {name});

  function finishCapture(base64: string): void {
    setIsCapturing(false);
    onCapture(base64);
  }

  return (
    <>
      {evidence ? (
        <Image
          accessible
          accessibilityLabel={t(`pickup.${method}.preview`)}
          source={{uri: `data:${evidence.mime};base64,${evidence.base64}`}}
          cachePolicy="none"
          contentFit="contain"
          style={[styles.preview, method === 'signature' && styles.paper]}
        />
      ) : (
        <AppText variant="label" color="textSecondary" align="center">
          {prompt}
        </AppText>
      )}
      <AppButton
        label={t(`pickup.${method}.${evidence ? 'recapture' : 'capture'}`)}
        icon={ICONS[method]}
        variant={evidence ? 'link' : 'secondary'}
        size={evidence ? 'compact' : 'regular'}
        onPress={() => setIsCapturing(true)}
      />
      {isCapturing && method === 'photo' && (
        <PhotoCapture
          title={t('pickup.photo.preview')}
          hint={prompt}
          onCapture={jpegBytes => finishCapture(fromByteArray(jpegBytes))}
          onClose={() => setIsCapturing(false)}
        />
      )}
      {isCapturing && method === 'signature' && (
        <SignatureCapture
          statement={t('pickup.signature.statement', {name, packages: t('common.packageCount', {count: itemCount})})}
          onCapture={finishCapture}
          onClose={() => setIsCapturing(false)}
        />
      )}
    </>
  );
}
