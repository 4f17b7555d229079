import { render } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import type { CameraHandle } from '../photos';
import { createPhotos } from './photos';

jest.mock('react-native-camera-kit', () => {
  const { useImperativeHandle } = require('react');
  return {
    CameraType: { Front: 'front', Back: 'back' },
    Camera({ ref, cameraType }: { ref: Ref<unknown>; cameraType: string }) {
      useImperativeHandle(ref, () => ({
        capture: async () => ({ uri: `file:///cache/${cameraType}.jpg` }),
      }));
      return null;
    },
  };
});
jest.mock('react-native-file-access', () => ({
  FileSystem: { unlink: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);

const photos = createPhotos((task) => task());

it('captures a JPEG with the chosen camera', async () => {
  const ref = createRef<CameraHandle>();
  render(<photos.CameraView facing="front" ref={ref} />);

  expect(await ref.current?.capturePhoto()).toEqual({
    uri: 'file:///cache/front.jpg',
    mimeType: 'image/jpeg',
  });
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('reports a %s camera as %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValue(result);

  expect(await photos.requestCameraPermission()).toBe(expected);
});

it('returns the photo picked from the library', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///tmp/1.png', type: 'image/png' }],
  });

  expect(await photos.pickFromLibrary()).toEqual({
    uri: 'file:///tmp/1.png',
    mimeType: 'image/png',
  });
});

it('returns null when the user cancels the picker', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photos.pickFromLibrary()).toBeNull();
});

it('rejects when the system denies the picker', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'permission' });

  await expect(photos.pickFromLibrary()).rejects.toThrow(
    'errorCode=permission'
  );
});

it('deletes the file behind a photo URI', async () => {
  await photos.deletePhoto({
    uri: 'file:///My%20Cache/1.jpg',
    mimeType: 'image/jpeg',
  });

  expect(FileSystem.unlink).toHaveBeenCalledWith('/My Cache/1.jpg');
});
