import {emailKindNameSchema} from '@postnook/domain/emails/emailKindName';
import {expect, test} from 'vitest';
import {EMAIL_KINDS} from './emailKinds';

test('each name of a kind has exactly one definition', () => {
  expect(EMAIL_KINDS.map(kind => kind.name).sort()).toEqual([...emailKindNameSchema.options].sort());
});
