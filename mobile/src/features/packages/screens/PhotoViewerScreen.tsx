import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {ResumableZoom, fitContainer} from 'react-native-zoom-toolkit';
import {AppText} from '@app/components/primitives/app-text';
import {ErrorState} from '@app/components/primitives/empty-state';
import {RotatedImage} from '@app/components/mailroom/media-image/RotatedImage';
import {Screen} from '@app/components/mailroom/screen';
import {useBottomInset} from '@app/hooks/useBottomInset';
import {useMediaUriQuery} from '@app/hooks/useMediaUriQuery';
import type {ScreenProps} from '@app/navigation/routes';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './PhotoViewerScreen.styles';

const MAX_ZOOM_SCALE = 5;

function ZoomablePhoto({uri, rotationDegrees = 0}: {uri: string; rotationDegrees?: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const [aspectRatio, setAspectRatio] = useState<number>();
  const size = aspectRatio ? fitContainer(aspectRatio, frame) : frame;
  return (
    <View style={styles.frame} onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
        <RotatedImage
          rotationDegrees={rotationDegrees}
          source={{uri}}
          accessibilityLabel={t('packages.photo.title')}
          cachePolicy="memory"
          contentFit="contain"
          // A downscaled image would blur the small print that zooming is for.
          allowDownscaling={false}
          onLoad={({source}) =>
            setAspectRatio(rotationDegrees % 180 === 0 ? source.width / source.height : source.height / source.width)
          }
          width={size.width}
          height={size.height}
          style={aspectRatio !== undefined && styles.photo}
        />
      </ResumableZoom>
    </View>
  );
}

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const bottomInset = useBottomInset();
  const {data: uri = route.params.uri, failureReason, refetch} = useMediaUriQuery(route.params.photoKey ?? null);

  if (!uri && failureReason) {
    return (
      <Screen title={t('packages.photo.title')}>
        <ErrorState error={failureReason} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  return (
    <Screen title={t('packages.photo.title')} isScrollable={false}>
      <View style={[styles.viewer, {paddingBottom: bottomInset}]}>
        {uri ? (
          <ZoomablePhoto uri={uri} rotationDegrees={route.params.rotationDegrees} />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.onDark} style={styles.frame} />
        )}
        <AppText variant="label" color="onDarkSecondary" align="center" style={styles.hint}>
          {t('packages.photo.hint')}
        </AppText>
      </View>
    </Screen>
  );
}
