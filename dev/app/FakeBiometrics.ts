import type {BiometricResult, Biometrics} from '@app/services/services';

/** Has no sensor until `kind` is set. Each prompt takes the next of `results`, and is cancelled when none is left. */
export class FakeBiometrics implements Biometrics {
  kind: 'face' | 'fingerprint' | null = null;
  results: BiometricResult[] = [];
  promptCount = 0;

  async getKind() {
    return this.kind;
  }

  async authenticate(): Promise<BiometricResult> {
    this.promptCount++;
    return this.kind ? (this.results.shift() ?? 'cancelled') : 'unavailable';
  }
}
