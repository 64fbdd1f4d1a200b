import {MAX_LOGO_HEIGHT_PIXELS, MAX_LOGO_WIDTH_PIXELS} from '@postnook/domain/organisations/branding';
import {updateLogoCallable} from '@postnook/domain/organisations/callables';
import sharp from 'sharp';
import {inspectUpload, rejectUndecodableImage} from '../media/image';
import {defineHandler} from '../shared/handler';

async function createLogoUrl(bytes: Buffer): Promise<string> {
  await inspectUpload(bytes);
  const png = await sharp(bytes, {autoOrient: true})
    .resize(MAX_LOGO_WIDTH_PIXELS, MAX_LOGO_HEIGHT_PIXELS, {fit: 'inside', withoutEnlargement: true})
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
