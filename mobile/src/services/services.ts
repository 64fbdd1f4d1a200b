import type {PushGateway} from '@postnook/domain/alerts/pushGateway';
import type {ExportFormat} from '@postnook/domain/analytics/exportFile';
import type {MediaStore} from '@postnook/domain/media/mediaStore';
import type {ComponentType} from 'react';
import type {FirebaseClient} from '@app/firebase/client';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One directory of files. */
export interface FileStore {
  /** Returns the written file's URI. */
  writeFile(name: string, bytes: Uint8Array): Promise<string>;
  readFile(name: string): Promise<Uint8Array | null>;
  getFileUri(name: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  deleteFile(name: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface Connectivity {
  /** Calls `onChange` with the current state, and then at each change. Returns the function that unsubscribes. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}

export type BiometricResult = 'success' | 'failure' | 'cancelled' | 'lockout' | 'unavailable';

export interface Biometrics {
  /** Returns `null` when the device has no sensor or nothing is enrolled. */
  getKind(): Promise<'face' | 'fingerprint' | null>;
  authenticate(promptMessage: string, cancelLabel: string): Promise<BiometricResult>;
}

export interface LocalAlert {
  id: string;
  title: string;
  body: string;
  itemId: string | null;
}

export interface LocalAlerts extends Pick<PushGateway, 'register'> {
  showAlert(alert: LocalAlert): Promise<void>;
  /** Calls `onPress` for each alert that the user taps, including one that launched the app. */
  subscribeToPresses(onPress: (itemId: string | null) => void): () => void;
  clearAlerts(): Promise<void>;
}

export interface Photos {
  /** Opens the photo library, and returns the URIs of up to `maxCount` chosen images. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns the image as a JPEG that fits PHOTO_LONG_EDGE_PIXELS and MAX_MEDIA_BYTES. */
  shrinkPhoto(uri: string): Promise<Uint8Array>;
  /** Returns the image as a PNG, with its transparency, that fits `longEdgePixels`. */
  shrinkLogo(uri: string, longEdgePixels: number): Promise<Uint8Array>;
  /** Returns the text of every barcode in a label's photo. iOS reads only QR codes this way. */
  readBarcodes(uri: string): Promise<string[]>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Written in parts, because it can be larger than the app's memory. */
export interface HtmlFile {
  append(html: string): void;
  share(): Promise<void>;
}

export interface Documents {
  /** Returns `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareFile(fileName: string, bytes: Uint8Array, format: ExportFormat): Promise<void>;
  /** Replaces a file of the same name with an empty one. */
  createHtmlFile(fileName: string): Promise<HtmlFile>;
}

export interface SignaturePadProps {
  /** Gets the drawing as a base64 PNG after each stroke. Remount the pad, with a new `key`, to clear it. */
  onChange(pngBase64: string): void;
}

/** Everything that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services {
  firebase: FirebaseClient;
  /** How long a Firestore read may take before the server counts as not responding; 10 seconds by default. */
  readTimeoutMs?: number;
  mediaStore: MediaStore;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  /** Queued photos. They outlast sign-out, and the system never deletes them. */
  captureFiles: FileStore;
  /** The roster and shared exports. Sign-out deletes them. */
  cacheFiles: FileStore;
  /** The images that `mediaStore` has downloaded. Sign-out deletes them. */
  imageFiles: FileStore;
  connectivity: Connectivity;
  biometrics: Biometrics;
  localAlerts: LocalAlerts;
  photos: Photos;
  documents: Documents;
  SignaturePad: ComponentType<SignaturePadProps>;
  openSystemSettings(): Promise<void>;
  reportError(error: unknown): void;
  createId(): string;
  /** The app's version, as shown to users. */
  version: string;
  privacyPolicyUrl: string;
}
