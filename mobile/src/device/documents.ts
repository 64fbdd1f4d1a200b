import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import type {Documents, FileStore} from '@app/services/services';

/** Deletes the file at `uri` when it is one of the app's own temporary copies. */
export function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Shared files are written to `cacheFiles`, so that sign-out deletes them. */
export function createDocuments(cacheFiles: FileStore): Documents {
  return {
    async pickDocument() {
      // Android gives CSV files several different types, so the picker allows any and the parser decides.
      const [asset] = (await getDocumentAsync({type: '*/*', copyToCacheDirectory: true})).assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: () => file.bytes().finally(() => deleteTemporaryFile(asset.uri)),
      };
    },

    async shareCsvFile(fileName, text) {
      const uri = await cacheFiles.writeFile(fileName, new TextEncoder().encode(text));
      await shareAsync(uri, {mimeType: 'text/csv', UTI: 'public.comma-separated-values-text'});
    },
  };
}
