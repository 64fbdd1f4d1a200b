/** The phone implements `register` and the server implements `send`. */
export interface PushGateway {
  /** Prepares this device to show alerts, and returns the token that they are addressed to. */
  register(): Promise<string>;
  send(staffId: string, title: string, body: string, itemId?: string): Promise<void>;
}
