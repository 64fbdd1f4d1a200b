import {Column, Img} from 'react-email';
import {getImageSource, type InlineImage} from '../images';

interface ImageColumnProps {
  image: InlineImage;
  alt: string;
  size: number;
  borderRadius: number;
}

/** A square image at the start of a row. */
export function ImageColumn({image, alt, size, borderRadius}: ImageColumnProps) {
  return (
    <Column style={{width: size, paddingRight: 12}}>
      <Img src={getImageSource(image)} alt={alt} width={size} height={size} style={{borderRadius}} />
    </Column>
  );
}
