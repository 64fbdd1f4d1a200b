import {putScanPageCallable, resolveRequestCallable} from '@postnook/domain/requests/callables';
import {hasErrorCode} from '@postnook/domain/shared/errors';
import {useMutation} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {chunk} from 'es-toolkit/array';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import type {ScanPage} from './useScanPages';

const UPLOAD_CONCURRENCY = 4;

/** Uploads `pages` and completes the request. After a failure, the next call uploads only the pages that are missing. */
export function useSendScanMutation(requestId: string, pages: ScanPage[]) {
  const {backend} = useRuntime();
  const [uploadedKeys, setUploadedKeys] = useState<string[]>([]);
  const missingPages = pages.filter(({key}) => !uploadedKeys.includes(key));

  async function uploadPage({key, jpegBytes}: ScanPage): Promise<void> {
    await backend.call(putScanPageCallable, {key, base64: fromByteArray(jpegBytes)});
    setUploadedKeys(keys => [...keys, key]);
  }

  const mutation = useMutation({
    async mutationFn() {
      for (const group of chunk(missingPages, UPLOAD_CONCURRENCY)) await Promise.all(group.map(uploadPage));
      const resultPhotoKeys = pages.map(page => page.key);
      await backend.call(resolveRequestCallable, {requestId, resolution: {action: 'complete', resultPhotoKeys}});
    },
    onError(error) {
      // An upload expires unless a request claims it.
      if (hasErrorCode(error, 'not_found')) setUploadedKeys([]);
    },
  });
  return {...mutation, uploadedCount: pages.length - missingPages.length};
}
