import {File} from 'expo-file-system';
import {deleteFilesOlderThan} from './fileStore';

jest.mock('expo-file-system', () => ({File: class {}}));

function buildFile(lastModified) {
  return Object.assign(new File(), {lastModified, delete: jest.fn()});
}

test('only the files written before the given time are deleted', () => {
  const [oldFile, newFile] = [buildFile(999), buildFile(1000)];

  deleteFilesOlderThan({exists: true, list: () => [oldFile, newFile]}, 1000);

  expect(oldFile.delete).toHaveBeenCalled();
  expect(newFile.delete).not.toHaveBeenCalled();
});
