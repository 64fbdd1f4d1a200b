import type {ImageMimeType, MediaStore} from '@postnook/domain/media/mediaStore';
import {AppError} from '@postnook/domain/shared/errors';

/** Keeps uploads in a map and fails on demand. It passes them on to `remote`, where the server reads them. */
export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();
  /** Decides for each upload whether it fails. */
  shouldFail: (key: string) => boolean = () => false;

  constructor(private readonly remote: MediaStore) {}

  async put(key: string, bytes: Uint8Array, mime: ImageMimeType): Promise<void> {
    if (this.shouldFail(key)) throw new AppError('unknown', `FakeMediaStore is set to fail the upload of ${key}`);
    await this.remote.put(key, bytes, mime);
    this.files.set(key, bytes);
  }

  url(key: string, revision?: string): Promise<string> {
    return this.remote.url(key, revision);
  }
}
