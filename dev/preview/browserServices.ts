import {getDocumentAsync} from 'expo-document-picker';
import {clear, createStore, del, get, keys, set} from 'idb-keyval';
import {TextInput} from 'react-native';
import type {Connectivity, Documents, FileStore} from '@app/services/services';

const PROBE_INTERVAL_MS = 300;

export function createBrowserFileStore(directoryName: string): FileStore {
  const store = createStore(directoryName, 'files');
  const createUri = (bytes: Uint8Array) => URL.createObjectURL(new Blob([bytes.slice()]));
  const readFile = async (name: string) => (await get<Uint8Array>(name, store)) ?? null;
  return {
    readFile,
    async writeFile(name, bytes) {
      await set(name, bytes, store);
      return createUri(bytes);
    },
    async getFileUri(name) {
      const bytes = await readFile(name);
      return bytes && createUri(bytes);
    },
    listFileNames: () => keys<string>(store),
    deleteFile: name => del(name, store),
    deleteAllFiles: () => clear(store),
  };
}

/** Probes the preview's own server: `navigator.onLine` is false on a computer with no network, where loopback works. */
export const browserConnectivity: Connectivity = {
  subscribe(onChange) {
    let wasConnected: boolean | undefined;
    async function probeServer(): Promise<void> {
      const [{status}] = await Promise.allSettled([fetch('/status', {method: 'HEAD', cache: 'no-store'})]);
      const isConnected = status === 'fulfilled';
      if (isConnected !== wasConnected) onChange(isConnected);
      wasConnected = isConnected;
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

function downloadFile(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {href: URL.createObjectURL(blob), download: fileName}).click();
}

export const browserDocuments: Documents = {
  async pickDocument() {
    const file = (await getDocumentAsync({base64: false})).assets?.[0]?.file;
    if (!file) return null;
    return {name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer())};
  },
  async createHtmlFile(fileName) {
    const parts: string[] = [];
    return {
      append: html => void parts.push(html),
      share: async () => downloadFile(fileName, new Blob(parts, {type: 'text/html'})),
    };
  },
  async shareFile(fileName, bytes) {
    downloadFile(fileName, new Blob([Uint8Array.from(bytes)]));
  },
};

/** Evens out what react-native-web does differently from a phone. */
export function prepareBrowser(): void {
  // The bottom sheet calls `currentlyFocusedInput`, which react-native-web has only under its older name.
  Object.assign(TextInput.State, {currentlyFocusedInput: TextInput.State.currentlyFocusedField});
  // A browser scrolls clipped containers to reveal a focused field, which would shift a sheet that is still opening.
  const {focus} = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling() {
    focus.call(this, {preventScroll: true});
  };
  // expo-camera mirrors every webcam as if it were a front camera, and react-native-web tints a switch's thumb.
  const textContent =
    'input, textarea {outline: none} video {transform: none !important} div:has(+ input[role=switch]) {background-color: white !important}';
  document.head.append(Object.assign(document.createElement('style'), {textContent}));
}
