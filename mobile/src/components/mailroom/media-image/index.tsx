import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {Image, type ImageContentFit, type ImageContentPosition} from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Package from 'lucide-react-native/icons/package';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useCaptureUriQuery, useMediaUriQuery} from '@app/hooks/useMediaUriQuery';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

interface ImageFrameProps {
  /** What a screen reader says; leave it out for an image beside text that says the same. */
  label?: string;
  contentFit?: ImageContentFit;
  contentPosition?: ImageContentPosition;
  style?: StyleProp<ViewStyle>;
}

function ImageFrame({
  uri,
  hasFailed,
  label,
  style,
  ...fitProps
}: ImageFrameProps & {uri?: string | null; hasFailed?: boolean}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const Placeholder = hasFailed ? ImageOff : Package;
  return (
    <View
      style={[styles.frame, style]}
      {...(label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true})}
    >
      {uri ? (
        // The file is already on the device, and a second disk copy would outlast sign-out.
        <Image source={{uri}} recyclingKey={uri} cachePolicy="memory" {...fitProps} style={StyleSheet.absoluteFill} />
      ) : (
        <Placeholder size={24} strokeWidth={1.5} color={colors.inputBorder} />
      )}
    </View>
  );
}

/** A stored image at full size. Its thumbnail shows until it arrives, and offline. */
export function MediaImage({mediaKey, ...props}: ImageFrameProps & {mediaKey: string | null}) {
  const image = useMediaUriQuery(mediaKey);
  const thumbnail = useMediaUriQuery(mediaKey && getThumbnailKey(mediaKey));
  return <ImageFrame uri={image.data ?? thumbnail.data} hasFailed={image.isError} {...props} />;
}

interface ThumbnailProps {
  photoKey: string | null;
  size?: number;
  /** True for a photo that is still in the capture queue. */
  isQueued?: boolean;
}

export function Thumbnail({photoKey, size = 56, isQueued = false}: ThumbnailProps) {
  const stored = useMediaUriQuery(photoKey && !isQueued ? getThumbnailKey(photoKey) : null);
  const queued = useCaptureUriQuery(isQueued ? photoKey : null);
  return <ImageFrame uri={stored.data ?? queued.data} hasFailed={stored.isError} style={{width: size, height: size}} />;
}
