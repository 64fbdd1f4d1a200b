import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {waitForDelivery} from './waitForDelivery';

test('an entry that cannot be read is reported as queued', async () => {
  const {dependencies, setDocument} = await createTestMailroom();
  await setDocument('outbox/unreadable', {status: 'unknown'});

  expect(await waitForDelivery({...dependencies, deliveryTimeoutMs: 1}, 'unreadable')).toBe('queued');
});
