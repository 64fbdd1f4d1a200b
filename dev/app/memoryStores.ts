import type {FileStore, KeyValueStorage} from '@app/services/services';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('MemoryStorage is set to be full');
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }
}

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  isFull = false;

  async writeFile(name: string, bytes: Uint8Array) {
    if (this.isFull) throw new Error('MemoryFileStore is set to be full');
    this.files.set(name, bytes);
    return `memory://${name}`;
  }

  async readFile(name: string) {
    return this.files.get(name) ?? null;
  }

  async getFileUri(name: string) {
    return this.files.has(name) ? `memory://${name}` : null;
  }

  async listFileNames() {
    return [...this.files.keys()];
  }

  async deleteFile(name: string) {
    this.files.delete(name);
  }

  async deleteAllFiles() {
    this.files.clear();
  }
}
