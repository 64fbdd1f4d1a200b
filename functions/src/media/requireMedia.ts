import {AppError} from '@postnook/domain/shared/errors';
import type {Media, ServerMediaStore} from './serverMediaStore';

/** Returns the image that a request names by `key`. Throws `not_found` unless the organisation has uploaded it. */
export async function requireMedia(mediaStore: ServerMediaStore, orgId: string, key: string): Promise<Media> {
  const media = await mediaStore.getMedia(orgId, key);
  if (!media) throw new AppError('not_found', `Media ${key} does not exist in organisation ${orgId}`);
  return media;
}
