import ImageResizer from '@bam.tech/react-native-image-resizer';
import {unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createPhotoService} from '../photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/cache/',
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const photos = createPhotoService();
const original = {uri: 'file:///cache/a.heic', width: 4032, height: 3024};
const asset = {...original, type: 'image/heic'};
const photo = {...original, mimeType: 'image/heic'};
const resized = {uri: 'file:///cache/b.jpg', width: 1600, height: 1200};

beforeEach(() => jest.resetAllMocks());

test('the camera returns its photo', async () => {
  launchCamera.mockResolvedValue({assets: [asset]});

  expect(await photos.takePhoto()).toEqual(photo);
});

test('a cancelled camera returns null', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photos.takePhoto()).toBeNull();
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'failed'],
])('the picker error %s is %s', async (errorCode, expected) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(photos.takePhoto()).rejects.toMatchObject({code: expected});
});

test('a cancelled gallery returns no photos', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await photos.pickPhotos({maxCount: 4})).toEqual([]);
});

test('a gallery that ignores the limit is cut to maxCount', async () => {
  launchImageLibrary.mockResolvedValue({assets: [asset, asset, asset]});

  expect(await photos.pickPhotos({maxCount: 2})).toHaveLength(2);
});

test('a HEIC photo is converted to a JPEG of at most 1600 px', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({...resized, size: 3e5});

  await photos.compressPhoto(photo);

  const actual = ImageResizer.createResizedImage.mock.lastCall.slice(0, 4);
  expect(actual).toEqual([photo.uri, 1600, 1600, 'JPEG']);
});

test('a result over 2 MB is compressed again', async () => {
  ImageResizer.createResizedImage
    .mockResolvedValueOnce({uri: 'file:///cache/large.jpg', size: 2_000_001})
    .mockResolvedValueOnce({...resized, size: 2_000_000});

  const actual = await photos.compressPhoto(photo);

  expect(actual).toEqual({...resized, mimeType: 'image/jpeg'});
});

test('an undecodable photo fails', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('Bad image'));

  await expect(photos.compressPhoto(photo)).rejects.toMatchObject({
    code: 'failed',
  });
});

test.each([
  ['file:///cache/a.heic', [['/cache/a.heic']]],
  ['file:///sdcard/DCIM/a.heic', []],
])(
  'compressing %s deletes only a temporary original',
  async (uri, expected) => {
    ImageResizer.createResizedImage.mockResolvedValue({...resized, size: 3e5});

    await photos.compressPhoto({...photo, uri});

    expect(unlink.mock.calls).toEqual(expected);
  },
);
