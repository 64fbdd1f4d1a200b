import {EXPORT_MIME_TYPES} from '@postnook/domain/analytics/exportFile';
import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import type {Documents, FileStore} from '@app/services/services';

const IOS_TYPE_IDENTIFIERS = {
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
  csv: 'public.comma-separated-values-text',
};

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

    async createHtmlFile(fileName) {
      const file = new File(await cacheFiles.writeFile(fileName, new Uint8Array()));
      return {
        append: html => file.write(html, {append: true}),
        share: () => shareAsync(file.uri, {mimeType: 'text/html', UTI: 'public.html'}),
      };
    },

    async shareFile(fileName, bytes, format) {
      const uri = await cacheFiles.writeFile(fileName, bytes);
      await shareAsync(uri, {mimeType: EXPORT_MIME_TYPES[format], UTI: IOS_TYPE_IDENTIFIERS[format]});
    },
  };
}
