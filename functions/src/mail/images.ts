import type {Item} from '@postnook/domain/items/item';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {formatQrPayload, type QrPayload} from '@postnook/domain/pickups/qrPayload';
import {toBuffer as renderQrCode} from 'qrcode';
import sharp from 'sharp';
import type {DraftContext} from './draft';

const QR_CODE_EDGE_PIXELS = 360;
const LOGO_MAX_WIDTH = 96;
const LOGO_MAX_HEIGHT = 28;

/** An attachment that the HTML refers to by `cid`. Mail clients block `data:` URLs and often remote images. */
export interface InlineImage {
  cid: string;
  filename: string;
  content: Buffer;
  contentType: string;
}

export interface Logo {
  image: InlineImage;
  /** The size to show it at, in CSS pixels. Outlook ignores `max-width`. */
  width: number;
  height: number;
}

function createInlineImage(name: string, content: Buffer, contentType: string): InlineImage {
  return {cid: `${name}@postnook`, filename: `${name}.${contentType.replace('image/', '')}`, content, contentType};
}

export function getImageSource({cid}: InlineImage): string {
  return `cid:${cid}`;
}

export async function createQrCodeImage(payload: QrPayload): Promise<InlineImage> {
  // Rendered at one pixel a module and enlarged natively, because qrcode's own PNG encoder is slow JavaScript.
  const png = await sharp(await renderQrCode(formatQrPayload(payload), {scale: 1, margin: 3}))
    .resize({width: QR_CODE_EDGE_PIXELS, kernel: 'nearest'})
    .toColourspace('b-w')
    .removeAlpha()
    .toBuffer();
  return createInlineImage('pickup-code', png, 'image/png');
}

export async function createLogo(logoUrl: string): Promise<Logo> {
  const png = Buffer.from(logoUrl.slice(logoUrl.indexOf(',') + 1), 'base64');
  const {width, height} = await sharp(png).metadata();
  const scale = Math.min(LOGO_MAX_WIDTH / width, LOGO_MAX_HEIGHT / height);
  return {
    image: createInlineImage('logo', png, 'image/png'),
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Returns `null` without a key, and for a photo that is past its retention period. */
export async function findPhoto({dependencies, organisation}: DraftContext, name: string, key: string | null) {
  const media = key && (await dependencies.mediaStore.getMedia(organisation.id, key));
  return media ? createInlineImage(name, media.bytes, media.mime) : null;
}

export function findThumbnail(context: DraftContext, {id, photoKey}: Item): Promise<InlineImage | null> {
  return findPhoto(context, `package-${id}`, photoKey && getThumbnailKey(photoKey));
}
