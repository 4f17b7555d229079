import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import { FileSystem } from 'react-native-file-access';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { CameraViewProps, Photos } from '../photos';
import type { SystemUiRunner } from './lifecycle';

const JPEG_MIME_TYPE = 'image/jpeg';

// These options make the picker re-encode HEIC, which it would label as JPEG.
const LIBRARY_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
};

function CameraView({ facing, ref, style }: CameraViewProps) {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('capturePhoto requires a mounted CameraView');
      }
      const { uri } = await cameraRef.current.capture();
      return { uri, mimeType: JPEG_MIME_TYPE };
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      cameraType={facing === 'front' ? CameraType.Front : CameraType.Back}
      flashMode="off"
      resizeMode="cover"
      style={style}
    />
  );
}

export function createPhotos(runWithSystemUi: SystemUiRunner): Photos {
  return {
    CameraView,
    // camera-kit's own permission methods throw on Android.
    async requestCameraPermission() {
      const { CAMERA } =
        Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
      const result = await runWithSystemUi(() => request(CAMERA));
      return result === RESULTS.GRANTED ? 'granted' : 'denied';
    },
    async pickFromLibrary() {
      const { assets, errorCode } = await runWithSystemUi(() =>
        launchImageLibrary(LIBRARY_OPTIONS)
      );
      if (errorCode) {
        throw new Error(`photo picker failed errorCode=${errorCode}`);
      }
      const asset = assets?.[0];
      return asset?.uri
        ? { uri: asset.uri, mimeType: asset.type ?? JPEG_MIME_TYPE }
        : null;
    },
    async appendToForm(form, fieldName, { uri, mimeType }) {
      form.append(fieldName, { uri, type: mimeType, name: fieldName });
    },
    async deletePhoto({ uri }) {
      await FileSystem.unlink(decodeURI(uri.replace(/^file:\/\//, '')));
    },
  };
}
