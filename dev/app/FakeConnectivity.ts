import type {Connectivity} from '@app/services/services';

export class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }

  subscribe(onChange: (isConnected: boolean) => void): () => void {
    this.listeners.add(onChange);
    onChange(this.isConnected);
    return () => void this.listeners.delete(onChange);
  }
}
