import {MAX_MEDIA_BYTES} from '@postnook/domain/media/mediaStore';
import {scanFromURLAsync} from 'expo-camera';
import {ImageManipulator} from 'expo-image-manipulator';
import {createPhotos} from './photos';

jest.mock('expo-camera', () => ({scanFromURLAsync: jest.fn()}));
jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));

/** Makes the next image one of `size`, which encodes to each of `byteCounts` in turn. Returns its context. */
function mockImage(size, byteCounts) {
  const saveAsync = async ({compress}) => ({
    uri: `saved-${compress}`,
    base64: Buffer.alloc(byteCounts.shift()).toString('base64'),
  });
  const context = {
    renderAsync: async () => ({...size, saveAsync, release: jest.fn()}),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [{width: 1536, height: 2048}, [[{height: 1600}]]],
  [{width: 2048, height: 1536}, [[{width: 1600}]]],
  [{width: 1200, height: 1600}, []],
])('a photo of %j gets the resize calls %j', async (size, expectedCalls) => {
  const context = mockImage(size, [100]);

  await createPhotos(jest.fn()).shrinkPhoto('photo');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a photo over the upload limit is encoded again, and leaves no temporary file', async () => {
  mockImage({width: 1200, height: 1600}, [MAX_MEDIA_BYTES + 1, 100]);
  const deleteTemporaryFile = jest.fn();

  expect(await createPhotos(deleteTemporaryFile).shrinkPhoto('photo')).toHaveLength(100);
  expect(deleteTemporaryFile.mock.calls).toEqual([['photo'], ['saved-0.8'], ['saved-0.6']]);
});

test("reading a photo's barcodes returns all of them, and deletes the photo", async () => {
  scanFromURLAsync.mockResolvedValue([{data: '42076131'}, {data: '1ZV184550398513969'}]);
  const deleteTemporaryFile = jest.fn();

  expect(await createPhotos(deleteTemporaryFile).readBarcodes('photo')).toEqual(['42076131', '1ZV184550398513969']);
  expect(deleteTemporaryFile).toHaveBeenCalledWith('photo');
});
