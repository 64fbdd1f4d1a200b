import type {Alert} from './staffAlert';

/** The phone implements `register` and the server implements `send`. */
export interface PushGateway {
  /** Prepares this device to show alerts, and returns the token that they are addressed to. */
  register(): Promise<string>;
  /** `title` and `body` are a localisation key and its arguments, as in FCM and APNs: the phone words them. */
  send(staffId: string, title: Alert['code'], body: Alert['parameters'], itemId: string | null): Promise<void>;
}
