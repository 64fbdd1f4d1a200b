import {createUniqueEmail, isPasswordAccepted} from '@postnook/dev/testing/accounts';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {expect, test} from 'vitest';
import {grantSupport} from './grantSupport';

test('replaces the password of someone who registered the address first', async () => {
  const {dependencies} = await createTestMailroom();
  const email = createUniqueEmail();
  await dependencies.auth.createUser({email, password: TEST_PASSWORD});

  await grantSupport(dependencies, email);

  expect(await isPasswordAccepted(email, TEST_PASSWORD)).toBe(false);
});

test('keeps the password of an existing support account', async () => {
  const {dependencies} = await createTestMailroom();
  const email = createUniqueEmail();
  const {uid} = await dependencies.auth.createUser({email, password: TEST_PASSWORD});
  await dependencies.auth.setCustomUserClaims(uid, {support: true});

  await grantSupport(dependencies, email);

  expect(await isPasswordAccepted(email, TEST_PASSWORD)).toBe(true);
});

test('refuses a staff account', async () => {
  const {dependencies, staff} = await createTestMailroom();

  await expect(grantSupport(dependencies, staff.email)).rejects.toMatchObject({code: 'account_in_use'});
});
