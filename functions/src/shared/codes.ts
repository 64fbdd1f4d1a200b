import {createHmac, randomInt} from 'node:crypto';
import type {Config} from './config';

export interface IssuedCode {
  code: string;
  expiresAt: number;
  /** Deletes the stored code, and no other. */
  revokeCode(): Promise<void>;
}

export function generateSixDigitCode(): string {
  return randomInt(1_000_000).toString().padStart(6, '0');
}

/** Returns a keyed hash of `parts`. The first part names the purpose, so that hashes for different uses differ. */
export function computeHmac({signingSecret}: Config, ...parts: string[]): string {
  return createHmac('sha256', signingSecret).update(JSON.stringify(parts)).digest('hex');
}
