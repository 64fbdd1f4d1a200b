import * as Sentry from '@sentry/react-native';
import {removePersonalData, startCrashReports} from './crashReports';

jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));

const EVENT = {
  message: 'Ana Ruiz',
  user: {email: 'ana@example.com'},
  extra: {unit: 'Ana in 4B'},
  breadcrumbs: [{message: 'Touched Ana Ruiz'}],
  contexts: {device: {name: "Ana's iPhone", model: 'iPhone15'}},
  exception: {values: [{type: 'TypeError', value: 'Bad name Ana Ruiz', stacktrace: {frames: [{function: 'render'}]}}]},
};

beforeEach(() => jest.clearAllMocks());

test('without a DSN, Sentry is not started', () => {
  startCrashReports(undefined)(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test("reports keep the native build's release name", () => {
  startCrashReports('https://key@sentry.example/1');

  expect(Sentry.init.mock.calls[0][0]).not.toHaveProperty('release');
});

test('a report keeps the debug ids of its source maps', () => {
  const debugMetadata = {images: [{type: 'sourcemap', debug_id: '1234'}]};

  expect(removePersonalData({...EVENT, debug_meta: debugMetadata}).debug_meta).toEqual(debugMetadata);
});

test('a report names nobody', () => {
  expect(JSON.stringify(removePersonalData(EVENT))).not.toMatch(/ana/i);
});

test("a report keeps the error's type and stack", () => {
  expect(removePersonalData(EVENT).exception.values).toEqual([
    {type: 'TypeError', stacktrace: {frames: [{function: 'render'}]}},
  ]);
});

test('a report of an unreadable document names the document', () => {
  const exception = {values: [{type: 'UnreadableDocumentError', value: 'Document items/a1 is unreadable'}]};

  expect(removePersonalData({exception}).exception).toEqual(exception);
});
