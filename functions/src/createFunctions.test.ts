import {Expression} from 'firebase-functions/params';
import {expect, test} from 'vitest';
import {createFunctions} from './createFunctions';

const ENDPOINTS = Object.entries(createFunctions(() => ({}))).map(([name, {__endpoint}]) => ({name, ...__endpoint}));

const getDefaultValue = option => (option instanceof Expression ? option.options.default : option);

test('a deployment has at most 12 functions', () => {
  expect(ENDPOINTS.length).toBeLessThanOrEqual(12);
});

test.each([
  'createBatch',
  'extractItem',
  'notifyAll',
  'recordPickup',
  'verifyPickupCode',
  'resolveRequest',
  'importRecipients',
])('%s is a callable function of its own', name => {
  expect(ENDPOINTS.find(endpoint => endpoint.name === name)).toHaveProperty('callableTrigger');
});

test.each(ENDPOINTS)('$name requests at most 10 vCPUs by default', ({cpu, maxInstances}) => {
  expect(cpu * getDefaultValue(maxInstances)).toBeLessThanOrEqual(10);
});

test.each(ENDPOINTS)('$name takes its region from FUNCTIONS_REGION', ({region}) => {
  expect([region].flat()).toMatchObject([{name: 'FUNCTIONS_REGION'}]);
});
