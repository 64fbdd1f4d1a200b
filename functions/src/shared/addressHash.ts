import type {Recipient} from '@postnook/domain/recipients/recipient';
import {computeHmac} from './codes';
import type {Config} from './config';

const ADDRESS_HASH_LENGTH = 12;

/** Links and pickup codes carry this hash, so that those sent to a recipient's earlier e-mail address stop working. */
export function getAddressHash(config: Config, {id, email}: Pick<Recipient, 'id' | 'email'>): string {
  return computeHmac(config, 'recipient-address', id, email ?? '').slice(0, ADDRESS_HASH_LENGTH);
}
