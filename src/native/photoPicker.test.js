import {files} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photoPicker} from './photoPicker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./keyValueStore');
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__mocks__/memoryFileSystem'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const createAsset = fileName => {
  files.set(`/caches/${fileName}`, `content of ${fileName}`);
  return {uri: `file:///caches/${fileName}`, fileName, type: 'image/jpg'};
};

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchCamera.mockReset();
  request.mockReset().mockResolvedValue('granted');
});

test('moves a captured photo to the outbox', async () => {
  launchCamera.mockResolvedValue({assets: [createAsset('a.jpg')]});
  const result = await photoPicker.takePhoto();

  expect(result).toEqual({
    status: 'picked',
    files: [
      {
        path: expect.stringMatching(/^outbox\/[\w-]+\.jpg$/),
        name: expect.any(String),
        type: 'image/jpeg',
      },
    ],
  });
  expect([...files]).toEqual([
    [`/documents/${result.files[0].path}`, 'content of a.jpg'],
  ]);
});

test('reports a blocked iOS camera without opening it', async () => {
  request.mockResolvedValue('blocked');

  expect(await photoPicker.takePhoto()).toEqual({status: 'denied', files: []});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('requests no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchCamera.mockResolvedValue({didCancel: true});
  await photoPicker.takePhoto();
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
])('maps the response %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await photoPicker.pickPhotos({limit: 1})).toEqual({status, files: []});
});

test('rejects when the camera is unavailable', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});
  await expect(photoPicker.takePhoto()).rejects.toThrow('camera_unavailable');
});

test('returns at most limit photos', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: ['a.jpg', 'b.jpg', 'c.jpg'].map(createAsset),
  });
  const result = await photoPicker.pickPhotos({limit: 2});
  expect(result.files).toHaveLength(2);
});

test('names photos by the time of picking', async () => {
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date(2027, 0, 11, 14, 3, 22).getTime());
  launchImageLibrary.mockResolvedValue({
    assets: ['a.jpg', 'b.png'].map(createAsset),
  });

  const result = await photoPicker.pickPhotos({limit: 2});

  expect(result.files.map(file => file.name)).toEqual([
    'Photo 2027-01-11 14.03.22.jpg',
    'Photo 2027-01-11 14.03.22 (2).png',
  ]);
});
