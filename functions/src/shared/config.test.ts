import {getLocalSettings} from '@postnook/dev/functions/environment';
import {expect, test} from 'vitest';
import {parseConfig} from './config';

test.each(Object.keys(getLocalSettings()))('a missing %s stops start-up with its name', name => {
  expect(() => parseConfig({...getLocalSettings(), [name]: undefined})).toThrow(name);
});

test('a signing secret under 32 characters is refused', () => {
  expect(() => parseConfig({...getLocalSettings(), SIGNING_SECRET: 'short'})).toThrow('SIGNING_SECRET');
});
