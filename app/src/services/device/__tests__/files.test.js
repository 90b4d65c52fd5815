import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {createFileService} from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/container 2/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const files = createFileService();
const temporaryFile = {uri: 'file:///cache/a%20b.jpg', mimeType: 'image/jpeg'};
const storedFile = {path: 'a.jpg', mimeType: 'image/jpeg'};
const storedUri = 'file:///container%202/Documents/media/a.jpg';

beforeEach(() => jest.resetAllMocks());

test('a stored file has a path that does not name the container', async () => {
  const {path} = await files.storeFile(temporaryFile);

  expect(path).toMatch(/^[\da-f-]+\.jpg$/);
});

test('storing moves the file from its decoded URI', async () => {
  const {path} = await files.storeFile(temporaryFile);

  expect(moveFile).toHaveBeenCalledWith(
    'file:///cache/a b.jpg',
    `/container 2/Documents/media/${path}`,
  );
});

test('storing on a full disk fails', async () => {
  moveFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(files.storeFile(temporaryFile)).rejects.toMatchObject({
    code: 'failed',
  });
});

test('an upload part points into the current container', async () => {
  exists.mockResolvedValue(true);

  const actual = await files.createUploadPart(storedFile);

  expect(actual).toEqual({uri: storedUri, type: 'image/jpeg', name: 'a.jpg'});
});

test('a missing file has no upload part', async () => {
  exists.mockResolvedValue(false);

  await expect(files.createUploadPart(storedFile)).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('deleting a missing file succeeds', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(files.deleteFile(storedFile)).resolves.toBeUndefined();
});
