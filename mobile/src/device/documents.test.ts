import {getDocumentAsync} from 'expo-document-picker';
import {createDocuments, deleteTemporaryFile} from './documents';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  Paths: {cache: {uri: 'file:///cache/'}},
  File: function File(uri) {
    return {
      exists: mockFiles.has(uri),
      size: mockFiles.get(uri)?.length,
      bytes: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

beforeEach(() => mockFiles.clear());

test('a cancelled pick returns null', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await createDocuments().pickDocument()).toBeNull();
});

test("reading a picked document deletes the picker's copy", async () => {
  mockFiles.set('file:///cache/roster.csv', Uint8Array.of(1, 2));
  getDocumentAsync.mockResolvedValue({assets: [{name: 'roster.csv', uri: 'file:///cache/roster.csv'}]});
  const document = await createDocuments().pickDocument();

  expect(await document.readBytes()).toEqual(Uint8Array.of(1, 2));
  expect(mockFiles.size).toBe(0);
});

test('a file outside the cache directory is never deleted', () => {
  mockFiles.set('file:///documents/label.jpg', Uint8Array.of(1));

  deleteTemporaryFile('file:///documents/label.jpg');

  expect(mockFiles.size).toBe(1);
});
