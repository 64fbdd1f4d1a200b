import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createPageUrl, verifyPageToken} from './pageLinks';

const CONFIG = {signingSecret: 'a-signing-secret-for-this-test-only', pagesUrl: 'https://mail.example/pages'};
const ID = '00000000-0000-4000-8000-000000000000';
const RECIPIENT = {id: ID, orgId: ID, email: 'ana@example.com'};
const TARGET = {page: 'request', itemId: ID, recipientVersion: 1, type: 'snap_send'};

async function createSignedToken(config = CONFIG) {
  return new URL(await createPageUrl({config, getTime: () => 0}, RECIPIENT, TARGET)).searchParams.get('token');
}

test('a token holds its link and expires after 30 days', async () => {
  const token = await verifyPageToken(CONFIG, await createSignedToken());

  expect(token).toMatchObject({link: {...TARGET, orgId: ID, recipientId: ID}, expiresAt: 2_592_000_000});
});

test('the longest token has fewer than 480 characters', async () => {
  expect((await createSignedToken()).length).toBeLessThan(480);
});

test('a token signed with another secret is invalid', async () => {
  const signedToken = await createSignedToken({...CONFIG, signingSecret: 'another-secret'});

  expect(await verifyPageToken(CONFIG, signedToken)).toBeNull();
});

test('a token with any one character removed is invalid', async () => {
  const signedToken = await createSignedToken();

  const tokens = await Promise.all(
    [...signedToken].map((_, index) =>
      verifyPageToken(CONFIG, signedToken.slice(0, index) + signedToken.slice(index + 1)),
    ),
  );

  expect(new Set(tokens)).toEqual(new Set([null]));
});

test('arbitrary text is an invalid token', async () => {
  const texts = fc.array(fc.string({unit: 'binary'}), {maxLength: 4}).map(parts => parts.join('.'));

  await fc.assert(
    fc.asyncProperty(texts, async text => (await verifyPageToken(CONFIG, text)) === null),
    {seed: 1},
  );
});
