import type {PushGateway} from '@postnook/domain/alerts/pushGateway';
import type {Alert} from '@postnook/domain/alerts/staffAlert';

export interface PushMessage {
  staffId: string;
  title: Alert['code'];
  body: Alert['parameters'];
  itemId: string | null;
}

/** Records messages in memory. */
export class FakePush implements PushGateway {
  readonly messages: PushMessage[] = [];
  private remainingFailureCount = 0;

  failNextSends(count: number): void {
    this.remainingFailureCount = count;
  }

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  async send(staffId: string, title: Alert['code'], body: Alert['parameters'], itemId: string | null): Promise<void> {
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount--;
      throw new Error('FakePush is set to fail this send');
    }
    this.messages.push({staffId, title, body, itemId});
  }
}
