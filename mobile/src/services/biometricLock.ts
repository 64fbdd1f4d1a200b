import {MINUTE_MS} from '@postnook/domain/shared/time';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {Session} from '@app/store/sessionStore';
import type {BiometricResult, Services} from './services';

export const MAX_FAILURE_COUNT = 3;
const BACKGROUND_LIMIT_MS = 5 * MINUTE_MS;
const FORMAT_VERSION = 1;

const settingsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** `null` until the user has answered the offer. */
  isEnabled: z.boolean().nullable(),
  failureCount: z.number(),
});

type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {version: FORMAT_VERSION, isEnabled: null, failureCount: 0};

export interface BiometricLockState {
  status: 'loading' | 'locked' | 'unlocked';
  settings: Settings;
  /** `null` when the device offers no biometrics. */
  kind: 'face' | 'fingerprint' | null;
  isPrompting: boolean;
  /** When the app went to the background; `null` in the foreground. */
  backgroundedAt: number | null;
}

interface BiometricLockDependencies {
  services: Pick<Services, 'biometrics' | 'secureStorage' | 'reportError'>;
  session: Pick<Session, 'uid' | 'origin'>;
  promptLabels: {message: string; cancel: string};
  endSession: () => Promise<void>;
  getTime: () => number;
}

/** The biometric lock of one user on this device. Whatever goes wrong while it is locked ends the session. */
export function createBiometricLock({services, session, promptLabels, endSession, getTime}: BiometricLockDependencies) {
  const {biometrics, secureStorage, reportError} = services;
  const settingsKey = `biometrics.${session.uid}`;
  const store = createStore<BiometricLockState>(() => ({
    status: 'loading',
    settings: DEFAULT_SETTINGS,
    kind: null,
    isPrompting: false,
    backgroundedAt: null,
  }));

  async function readSettings(): Promise<Settings> {
    const json = await secureStorage.getItem(settingsKey);
    return json ? settingsSchema.parse(JSON.parse(json)) : DEFAULT_SETTINGS;
  }

  async function saveSettings(changes: Partial<Settings>): Promise<void> {
    const settings = {...store.getState().settings, ...changes};
    await secureStorage.setItem(settingsKey, JSON.stringify(settings));
    store.setState({settings});
  }

  async function showPrompt(): Promise<BiometricResult> {
    if (store.getState().isPrompting) return 'cancelled';
    store.setState({isPrompting: true});
    try {
      return await biometrics.authenticate(promptLabels.message, promptLabels.cancel);
    } finally {
      store.setState({isPrompting: false});
    }
  }

  async function attemptUnlock(): Promise<void> {
    const {failureCount} = store.getState().settings;
    if (failureCount >= MAX_FAILURE_COUNT) return endSession();

    const result = await showPrompt();
    if (result === 'lockout' || result === 'unavailable') return endSession();
    if (result === 'success') {
      await saveSettings({failureCount: 0});
      store.setState({status: 'unlocked'});
    } else if (result === 'failure') {
      await saveSettings({failureCount: failureCount + 1});
      if (failureCount + 1 >= MAX_FAILURE_COUNT) await endSession();
    }
  }

  function endSessionAfterError(error: unknown): Promise<void> {
    reportError(error);
    return endSession();
  }

  const unlock = () => attemptUnlock().catch(endSessionAfterError);

  async function loadRestoredSession(): Promise<void> {
    const [settings, kind] = await Promise.all([readSettings(), biometrics.getKind()]);
    store.setState({settings, kind, status: settings.isEnabled ? 'locked' : 'unlocked'});
    if (settings.isEnabled) await attemptUnlock();
  }

  /** A full sign-in resets the count. It also forgets a lock that can no longer be opened, or whose data is unreadable. */
  async function loadNewSession(): Promise<void> {
    const [stored, kind] = await Promise.all([readSettings().catch(() => DEFAULT_SETTINGS), biometrics.getKind()]);
    store.setState({kind});
    await saveSettings({isEnabled: kind ? stored.isEnabled : null, failureCount: 0});
  }

  return {
    store,
    unlock,

    async load(): Promise<void> {
      if (session.origin === 'restored') return loadRestoredSession().catch(endSessionAfterError);
      await loadNewSession().catch(reportError);
      store.setState({status: 'unlocked'});
    },

    /** Turns the lock on if the user passes a prompt, which shows that they will be able to open it. */
    async enable(): Promise<BiometricResult> {
      const result = await showPrompt();
      if (result === 'success') await saveSettings({isEnabled: true, failureCount: 0});
      return result;
    },

    disable: () => saveSettings({isEnabled: false}),

    enterBackground(): void {
      store.setState(({backgroundedAt}) => ({backgroundedAt: backgroundedAt ?? getTime()}));
    },

    async enterForeground(): Promise<void> {
      const {backgroundedAt, settings, status} = store.getState();
      if (backgroundedAt === null) return;
      // A negative duration means that the device's clock was set back, which must not avoid the lock.
      const durationMs = getTime() - backgroundedAt;
      const mustLock = settings.isEnabled === true && (durationMs >= BACKGROUND_LIMIT_MS || durationMs < 0);
      store.setState({backgroundedAt: null, status: mustLock ? 'locked' : status});
      if (mustLock) await unlock();
    },
  };
}

export type BiometricLock = ReturnType<typeof createBiometricLock>;
