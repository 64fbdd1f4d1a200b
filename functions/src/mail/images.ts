import type {Item} from '@postnook/domain/items/item';
import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {formatQrPayload, type QrPayload} from '@postnook/domain/pickups/qrPayload';
import {toBuffer as renderQrCode} from 'qrcode';
import sharp from 'sharp';
import type {DraftContext} from './draft';

const QR_CODE_EDGE_PIXELS = 660;
/** The standard's quiet zone. In dark mode nothing else around the code is white. */
const QR_MARGIN_MODULES = 4;
const REDUCED_PHOTO_EDGE_PIXELS = 800;
const LOGO_MAX_WIDTH = 96;
const LOGO_MAX_HEIGHT = 28;
const LOGO_PADDING = 4;
const LOGO_PIXEL_RATIO = 3;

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
  const png = await sharp(await renderQrCode(formatQrPayload(payload), {scale: 1, margin: QR_MARGIN_MODULES}))
    .resize({width: QR_CODE_EDGE_PIXELS, kernel: 'nearest'})
    .toColourspace('b-w')
    .removeAlpha()
    .toBuffer();
  return createInlineImage('pickup-code', png, 'image/png');
}

/**
 * Puts the logo on white, because it often has the colour of the band behind it. The white is part of the image: in dark
 * mode, Gmail and Outlook darken CSS backgrounds and leave images as they are.
 */
export async function createLogo(logoUrl: string): Promise<Logo> {
  const padding = LOGO_PADDING * LOGO_PIXEL_RATIO;
  const {data, info} = await sharp(Buffer.from(logoUrl.slice(logoUrl.indexOf(',') + 1), 'base64'))
    .resize(LOGO_MAX_WIDTH * LOGO_PIXEL_RATIO, LOGO_MAX_HEIGHT * LOGO_PIXEL_RATIO, {fit: 'inside'})
    .flatten({background: 'white'})
    .extend({top: padding, right: padding, bottom: padding, left: padding, background: 'white'})
    .toBuffer({resolveWithObject: true});
  return {
    image: createInlineImage('logo', data, 'image/png'),
    width: Math.round(info.width / LOGO_PIXEL_RATIO),
    height: Math.round(info.height / LOGO_PIXEL_RATIO),
  };
}

/** Returns `null` without a key, and for a photo that is past its retention period. */
async function findPhoto({dependencies, organisation}: DraftContext, name: string, key: string | null) {
  const media = key && (await dependencies.mediaStore.getMedia(organisation.id, key));
  return media ? createInlineImage(name, media.bytes, media.mime) : null;
}

/** Like `findPhoto`, at a size that lets one e-mail hold many. */
export async function findReducedPhoto(
  context: DraftContext,
  name: string,
  key: string | null,
  rotationDegrees = 0,
): Promise<InlineImage | null> {
  const photo = await findPhoto(context, name, key);
  if (!photo) return null;
  const edge = REDUCED_PHOTO_EDGE_PIXELS;
  const jpeg = await sharp(photo.content, {autoOrient: true})
    .rotate(rotationDegrees)
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    // A signature is dark ink on a transparent background.
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer();
  return createInlineImage(name, jpeg, 'image/jpeg');
}

export function findThumbnail(context: DraftContext, {id, photoKey}: Item): Promise<InlineImage | null> {
  return findPhoto(context, `package-${id}`, photoKey && getThumbnailKey(photoKey));
}
