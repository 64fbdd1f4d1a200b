import {Img} from 'react-email';
import {getImageSource, type InlineImage} from '../images';

/** The width of the layout's content, for mail clients that ignore a percentage. */
const PHOTO_WIDTH = 488;

/** An image as wide as the e-mail's content. */
export function Photo({image, alt}: {image: InlineImage; alt: string}) {
  return (
    <Img
      src={getImageSource(image)}
      alt={alt}
      width={PHOTO_WIDTH}
      style={{width: '100%', marginBottom: 16, borderRadius: 12}}
    />
  );
}
