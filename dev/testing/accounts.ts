import {randomUUID} from 'node:crypto';
import {LOOPBACK_HOST, PORTS} from '../config';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

/** The Auth emulator is shared between tests, so each test needs addresses of its own. */
export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns the code in the newest of `emails` to `address`. */
export function getSignInCode(emails: {address: string; text?: string}[], address: string): string {
  const text = emails.filter(email => email.address === address).at(-1)?.text ?? '';
  const code = /^\s*(\d{3}) ?(\d{3})\s*$/m.exec(text)?.slice(1).join('');
  if (!code) throw new Error(`The newest e-mail to ${address} holds no sign-in code`);
  return code;
}

export async function isPasswordAccepted(email: string, password: string): Promise<boolean> {
  const headers = {'Content-Type': 'application/json'};
  const response = await fetch(SIGN_IN_URL, {method: 'POST', headers, body: JSON.stringify({email, password})});
  return response.ok;
}
