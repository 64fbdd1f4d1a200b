import {File, type Directory} from 'expo-file-system';
import type {FileStore} from '@app/services/services';

/** Deletes the files directly in `directory` that were written before `time`. */
export function deleteFilesOlderThan(directory: Directory, time: number): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < time) entry.delete();
  }
}

export function createFileStore(directory: Directory): FileStore {
  return {
    async writeFile(name, bytes) {
      directory.create({idempotent: true, intermediates: true});
      // Writing under another name first keeps a half-written file from ever being read.
      const partialFile = new File(directory, `${name}.partial`);
      const file = new File(directory, name);
      partialFile.write(bytes);
      partialFile.moveSync(file, {overwrite: true});
      return file.uri;
    },
    async readFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },
    async getFileUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    async listFileNames() {
      const entries = directory.exists ? directory.list() : [];
      return entries.filter(entry => entry instanceof File).map(({name}) => name);
    },
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    async deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
