import {useIsFocused} from '@react-navigation/native';
import {CameraView, type BarcodeBounds, type BarcodeType, type CameraViewProps} from 'expo-camera';
import {LinearGradient} from 'expo-linear-gradient';
import {StatusBar} from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import {createContext, useContext, useEffect, useState, type ReactNode, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {IsLockedContext} from '@app/hooks/contexts';
import {useCameraPermission} from '@app/hooks/useCameraPermission';
import {ThemeContext} from '@app/theme/ThemeContext';
import {darkTheme} from '@app/theme/themes';
import {MAX_BAR_FONT_SCALE, space} from '@app/theme/tokens';
import {CameraProblem} from './CameraProblem';
import {useStyles} from './styles';

/**
 * Android takes the nearest size at or below this one, which covers PHOTO_LONG_EDGE_PIXELS; by default it re-encodes a
 * full-resolution photo at each shot. iOS accepts only its own presets.
 */
const ANDROID_PICTURE_SIZE = '2048x1536';
/**
 * An exponent of the maximum zoom factor, giving 1.3 to 1.7 times. A code then fills the frame from beyond 20 cm, the
 * minimum focus distance of an iPhone Pro. Android's scale is linear, and would give up to 10 times.
 */
const IOS_BARCODE_ZOOM = 0.1;

/** Whether the camera can take a photo yet; the shutter button is disabled until then. */
export const IsCameraReadyContext = createContext(false);

interface LiveCameraProps extends CameraViewProps {
  cameraRef?: RefObject<CameraView | null>;
  onReadyChange: (isReady: boolean) => void;
}

function LiveCamera({cameraRef, onReadyChange, ...props}: LiveCameraProps) {
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return (
    <CameraView
      ref={cameraRef}
      style={useStyles().camera}
      facing="back"
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      onCameraReady={() => onReadyChange(true)}
      {...props}
    />
  );
}

interface CameraScreenProps {
  onClose: () => void;
  /** From `useShutter` or `useBarcodeScanner`. */
  cameraRef?: RefObject<CameraView | null>;
  /** A title, or a control such as the shelf chip. */
  header: ReactNode;
  /** Shows under the header. */
  banner?: ReactNode;
  hint?: string;
  barcodeTypes?: BarcodeType[];
  /** Called many times a second while a code is in view. */
  onBarcode?: (text: string, bounds: BarcodeBounds) => void;
  /** False for a camera that reads barcodes and must still fit a whole label. */
  isZoomed?: boolean;
  /** Shows over the bottom of the picture. */
  overlay?: ReactNode;
  /** The bottom panel. It is dark in both themes, and stays usable without the camera. */
  children?: ReactNode;
}

/** A full-screen camera with its permission and failure states. It releases the camera when it is left or locked. */
export function CameraScreen({
  onClose,
  cameraRef,
  header,
  banner,
  hint,
  barcodeTypes,
  onBarcode,
  isZoomed = onBarcode !== undefined,
  overlay,
  children,
}: CameraScreenProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isLocked = useContext(IsLockedContext);
  const isInView = useIsFocused() && !isLocked;
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const isLive = permission.status === 'granted' && !hasMountFailed;
  const {camera, cameraClear} = darkTheme.colors;

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.screen}>
        {isInView && <StatusBar style="light" />}
        <View style={styles.viewfinder}>
          {isLive && isInView && (
            <LiveCamera
              cameraRef={cameraRef}
              enableTorch={isTorchOn}
              zoom={isZoomed && Platform.OS === 'ios' ? IOS_BARCODE_ZOOM : 0}
              animateShutter={!onBarcode}
              onReadyChange={setIsReady}
              onMountError={() => setHasMountFailed(true)}
              barcodeScannerSettings={barcodeTypes && {barcodeTypes}}
              onBarcodeScanned={onBarcode && (({data, bounds}) => onBarcode(data, bounds))}
            />
          )}
          <View style={[styles.header, {paddingTop: insets.top + space.xxs}]}>
            <LinearGradient colors={[camera, cameraClear]} locations={[0.7, 1]} style={StyleSheet.absoluteFill} />
            <IconButton icon={X} color="onDark" label={t('common.close')} onPress={onClose} />
            {typeof header === 'string' ? (
              <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {header}
              </AppText>
            ) : (
              header
            )}
            <IconButton
              icon={Flashlight}
              color={isTorchOn ? 'accent' : 'onDark'}
              label={t(isTorchOn ? 'common.camera.torchOff' : 'common.camera.torchOn')}
              disabled={!isLive}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          {banner ? <View style={styles.banner}>{banner}</View> : null}
          {isLive ? (
            <View style={styles.frame}>
              {[styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map((corner, index) => (
                <View key={index} style={[styles.corner, corner]} />
              ))}
              {hint ? (
                <AppText
                  variant="label"
                  weight="bold"
                  align="center"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  style={styles.hint}
                >
                  {hint}
                </AppText>
              ) : null}
            </View>
          ) : (
            <CameraProblem permission={permission} onRetry={() => setHasMountFailed(false)} />
          )}
          {isLive && overlay}
        </View>
        <View style={[styles.panel, {paddingBottom: insets.bottom + space.xs}]}>
          <IsCameraReadyContext value={isReady}>{children}</IsCameraReadyContext>
        </View>
      </View>
    </ThemeContext>
  );
}
