import {MAX_LOGO_UPLOAD_BYTES} from '@postnook/domain/organisations/branding';
import {updateLogoCallable} from '@postnook/domain/organisations/callables';
import {AppError} from '@postnook/domain/shared/errors';
import sharp from 'sharp';
import {inspectImage, rejectUndecodableImage} from '../media/image';
import {defineHandler} from '../shared/handler';

/** At one byte a pixel this keeps the logo under 80 KB; every phone reads it and every e-mail carries it. */
const MAX_WIDTH_PIXELS = 480;
const MAX_HEIGHT_PIXELS = 160;

async function createLogoUrl(bytes: Buffer): Promise<string> {
  if (bytes.length > MAX_LOGO_UPLOAD_BYTES) {
    throw new AppError('image_too_large', `Logo of ${bytes.length} bytes exceeds ${MAX_LOGO_UPLOAD_BYTES} bytes`);
  }
  await inspectImage(bytes);
  const png = await sharp(bytes, {autoOrient: true})
    .resize(MAX_WIDTH_PIXELS, MAX_HEIGHT_PIXELS, {fit: 'inside', withoutEnlargement: true})
    .png({palette: true})
    .toBuffer()
    .catch(rejectUndecodableImage);
  return `data:image/png;base64,${png.toString('base64')}`;
}

export const updateLogo = defineHandler(updateLogoCallable, async ({database}, {orgId}, {base64}) => {
  const logoUrl = base64 === null ? null : await createLogoUrl(Buffer.from(base64, 'base64'));
  await database.organisations.doc(orgId).update({logoUrl});
  return {};
});
