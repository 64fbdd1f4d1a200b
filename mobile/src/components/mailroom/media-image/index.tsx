import type {ItemPhoto} from '@postnook/domain/items/item';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {getCropBox, type PhotoFraming} from '@postnook/domain/media/photoFraming';
import {Image, type ImageContentFit, type ImageContentPosition} from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useCaptureUriQuery, useMediaUriQuery} from '@app/hooks/useMediaUriQuery';
import {useTheme} from '@app/theme/ThemeContext';
import {RotatedImage} from './RotatedImage';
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

/** The server replaces a thumbnail when it frames the photo, so a copy from before then must not be used. */
function useThumbnailUriQuery(item: ItemPhoto | null | undefined) {
  return useMediaUriQuery(
    item?.photoKey ? getThumbnailKey(item.photoKey) : null,
    item?.photoFraming ? 'framed' : undefined,
  );
}

interface FramedPhotoProps {
  photoKey: string;
  framing: PhotoFraming;
  style?: StyleProp<ViewStyle>;
}

/** A stored photo, upright and cropped to its focus. Its thumbnail shows until it arrives, and offline. */
export function FramedPhoto({photoKey, framing, style}: FramedPhotoProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const {data: uri, isError} = useMediaUriQuery(photoKey);
  const thumbnail = useThumbnailUriQuery({photoKey, photoFraming: framing});
  const box = getCropBox(framing, frame.width / frame.height);
  const [width, height] = [frame.width / box.width, frame.height / box.height];
  return (
    <View aria-hidden style={[styles.frame, style]} onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      {uri && frame.width > 0 && frame.height > 0 ? (
        <RotatedImage
          source={{uri}}
          cachePolicy="memory"
          rotationDegrees={framing.rotationDegrees}
          width={width}
          height={height}
          style={{position: 'absolute', left: -box.left * width, top: -box.top * height}}
        />
      ) : (
        <ImageFrame uri={thumbnail.data} hasFailed={isError} style={[StyleSheet.absoluteFill, styles.square]} />
      )}
    </View>
  );
}

interface ThumbnailProps {
  item?: ItemPhoto | null;
  /** A photo that is still in the capture queue. It shows while there is no `item`. */
  captureId?: string;
  size?: number;
}

export function Thumbnail({item, captureId, size = 56}: ThumbnailProps) {
  const stored = useThumbnailUriQuery(item);
  const queued = useCaptureUriQuery(item ? null : (captureId ?? null));
  return <ImageFrame uri={stored.data ?? queued.data} hasFailed={stored.isError} style={{width: size, height: size}} />;
}
