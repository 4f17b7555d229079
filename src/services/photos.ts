import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PermissionStatus } from './common';

export interface Photo {
  /** Usable as the source of an `Image`. */
  uri: string;
  mimeType: string;
}

export interface CameraHandle {
  capturePhoto(): Promise<Photo>;
}

export interface CameraViewProps {
  facing: 'front' | 'back';
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
}

/** A `FormData`. The value that stands for a file depends on the runtime. */
export interface MultipartForm {
  append(fieldName: string, value: unknown): void;
}

export interface Photos {
  /** The viewfinder. Mount it only while the camera permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
  /** Shows the system prompt if the user has not decided yet. */
  requestCameraPermission(): Promise<Exclude<PermissionStatus, 'undetermined'>>;
  /** Resolves to null when the user cancels. Needs no permission. */
  pickFromLibrary(): Promise<Photo | null>;
  appendToForm(
    form: MultipartForm,
    fieldName: string,
    photo: Photo
  ): Promise<void>;
  /** Deletes the temporary file of a captured or picked photo. */
  deletePhoto(photo: Photo): Promise<void>;
}
