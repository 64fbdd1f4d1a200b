import {putScanPageCallable} from '@postnook/domain/requests/callables';
import {prepareUpload} from '../media/image';
import {defineHandler} from '../shared/handler';
import {compressScanPage} from './scanPage';

export const putScanPage = defineHandler(putScanPageCallable, async ({mediaStore}, caller, {key, base64}) => {
  const {media, thumbnail} = await prepareUpload(await compressScanPage(Buffer.from(base64, 'base64')));
  await mediaStore.putMedia(caller.orgId, key, media, thumbnail);
  return {};
});
