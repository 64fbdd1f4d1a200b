import {reconnectFirestore} from '@app/firebase/reconnect';
import {reportUnreadableDocuments} from '@app/firebase/snapshots';
import {createCaptureQueueStore} from '@app/store/captureQueueStore';
import {createCheckDraftStore} from '@app/store/checkDraftStore';
import {createConnectionStore} from '@app/store/connectionStore';
import {createPreferencesStore} from '@app/store/preferencesStore';
import {createSessionStore} from '@app/store/sessionStore';
import {createBackend} from './backend';
import {createCaptureQueue} from './captureQueue';
import {createLibraryImport} from './libraryImport';
import {createPackageNumberStock} from './packageNumberStock';
import {createPhotoRecovery} from './photoRecovery';
import {createScanDrafts} from './scanDrafts';
import type {Services} from './services';
import {createSessionService} from './sessionService';

/** Builds the stores and use cases of one launch of the app. */
export function createRuntime(services: Services) {
  const sessionStore = createSessionStore();
  const connectionStore = createConnectionStore();
  const preferencesStore = createPreferencesStore(services.storage);
  const checkDraftStore = createCheckDraftStore(services.storage);
  const queueStore = createCaptureQueueStore(services.storage, services.reportError);
  const sessionService = createSessionService(services, sessionStore);
  const {firebase, readTimeoutMs, captureFiles, mediaStore, storage, createId} = services;
  const backend = createBackend({firebase, sessionService, sessionStore, connectionStore, readTimeoutMs});
  const captureQueue = createCaptureQueue({queueStore, connectionStore, captureFiles, mediaStore, backend});
  const packageNumbers = createPackageNumberStock({storage, connectionStore, backend, createId});
  const recoverPhotos = createPhotoRecovery({queueStore, captureFiles});
  const importPhotos = createLibraryImport({storage: services.storage, photos: services.photos, captureQueue});
  const scanDrafts = createScanDrafts(services);

  queueStore.loading.catch(services.reportError);
  void scanDrafts.deleteExpiredDrafts(Date.now());
  reportUnreadableDocuments(services.firebase.firestore, services.reportError);

  function reconnect(): void {
    reconnectFirestore(firebase.firestore).catch(services.reportError);
  }

  function start(): () => void {
    const stopSession = sessionService.start();
    const unsubscribe = services.connectivity.subscribe(isConnected => {
      if (isConnected === connectionStore.getState().isConnected) return;
      // This comes first, so that the requests that the new state starts find the new connection.
      if (isConnected) reconnect();
      connectionStore.setState({isConnected, isServerResponding: true});
    });
    return () => {
      stopSession();
      unsubscribe();
    };
  }

  return {
    services,
    sessionStore,
    connectionStore,
    preferencesStore,
    checkDraftStore,
    sessionService,
    backend,
    captureQueue,
    packageNumbers,
    recoverPhotos,
    importPhotos,
    scanDrafts,
    reconnect,
    start,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
