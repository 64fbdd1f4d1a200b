import type {Services} from '@app/services/services';
import {createSessionService} from '@app/services/sessionService';
import {createSessionStore} from '@app/store/sessionStore';

/** Stores a session on the device without the sign-in screen; the app restores it at its next launch. */
export function signInDevice(services: Services, email: string, password: string): Promise<void> {
  return createSessionService(services, createSessionStore()).signInWithPassword(email, password);
}
