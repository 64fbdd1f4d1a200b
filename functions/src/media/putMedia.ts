import {putMediaCallable} from '@postnook/domain/media/callables';
import {defineHandler} from '../shared/handler';
import {prepareUpload} from './image';

export const putMedia = defineHandler(putMediaCallable, async ({mediaStore}, caller, {key, base64}) => {
  const {media, thumbnail} = await prepareUpload(Buffer.from(base64, 'base64'));
  await mediaStore.putMedia(caller.orgId, key, media, thumbnail);
  return {};
});
