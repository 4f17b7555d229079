import { useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraViewProps, Photo, Photos } from '../../src/services';
import type { SimulatedDevice } from './device';

export type PhotoSource = CameraViewProps['facing'] | 'library';

/** `createPhoto` returns an image with a data URI. */
export function createFakePhotos(
  device: SimulatedDevice,
  createPhoto: (source: PhotoSource) => Photo
): Photos {
  function CameraView({ facing, ref, style }: CameraViewProps) {
    const photo = useMemo(() => createPhoto(facing), [facing]);
    useImperativeHandle(ref, () => ({ capturePhoto: async () => photo }));
    return (
      <View style={style} aria-hidden>
        <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return {
    CameraView,
    async requestCameraPermission() {
      return device.getState().isCameraAllowed ? 'granted' : 'denied';
    },
    async pickFromLibrary() {
      return device.getState().isPickerCancelled
        ? null
        : createPhoto('library');
    },
    async appendToForm(form, fieldName, photo) {
      const response = await fetch(photo.uri);
      form.append(fieldName, await response.blob());
    },
    async deletePhoto(photo) {
      device.records.deletedPhotos.push(photo);
    },
  };
}
