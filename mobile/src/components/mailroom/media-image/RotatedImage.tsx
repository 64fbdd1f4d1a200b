import {Image, type ImageProps} from 'expo-image';
import {View, type StyleProp, type ViewStyle} from 'react-native';

interface RotatedImageProps extends Omit<ImageProps, 'style'> {
  rotationDegrees: number;
  /** The size after the rotation. */
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** An image turned clockwise by a multiple of 90 degrees. A transform alone would keep the unturned size in the layout. */
export function RotatedImage({rotationDegrees, width, height, style, ...imageProps}: RotatedImageProps) {
  const size = rotationDegrees % 180 === 0 ? {width, height} : {width: height, height: width};
  return (
    <View style={[{width, height}, style]}>
      <Image
        {...imageProps}
        style={{
          ...size,
          position: 'absolute',
          left: (width - size.width) / 2,
          top: (height - size.height) / 2,
          transform: [{rotate: `${rotationDegrees}deg`}],
        }}
      />
    </View>
  );
}
