import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useRef, useState } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { type CameraHandle, type Photo, useServices } from '../../../services';
import { colors, radii, spacing } from '../../../theme';
import { Banner, Button, EmptyState, Screen } from '../../common';
import { SubmitButton } from '../../forms';
import { useCameraPermission } from '../hooks/useCameraPermission';

const DOCUMENT_ASPECT_RATIO = 1.5;

interface PhotoStepProps {
  subject: 'documentPhoto' | 'selfie';
  progress: number;
  photo: Photo | undefined;
  /** Why the upload failed. */
  error: string | undefined;
  onChange(photo: Photo | undefined): void;
}

function PhotoReview({
  subject,
  progress,
  photo,
  error,
  onChange,
}: PhotoStepProps) {
  const { t } = useTranslation();
  const { submitting } = useFormState({ subscription: { submitting: true } });

  return (
    <Screen
      progress={progress}
      heading={t('onboarding.identity.photo.reviewHeading')}
      description={t(`onboarding.identity.${subject}.review`)}
      footer={
        <>
          {error && <Banner tone="danger" message={error} />}
          <SubmitButton label={t(`onboarding.identity.${subject}.submit`)} />
          <Button
            variant="text"
            label={t('onboarding.identity.photo.retake')}
            disabled={submitting}
            onPress={() => onChange(undefined)}
          />
        </>
      }
    >
      <View style={styles.frame}>
        <Image
          source={photo}
          resizeMode="contain"
          alt={t(`onboarding.identity.checklist.${subject}`)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Screen>
  );
}

function PhotoCapture({ subject, progress, onChange }: PhotoStepProps) {
  const { t } = useTranslation();
  const { photos, links } = useServices();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'ready' | 'busy' | 'failed'>('ready');
  const isSelfie = subject === 'selfie';
  const isDenied = permission === 'denied';

  async function obtainPhoto(source: Promise<Photo | null> | undefined) {
    setStatus('busy');
    try {
      onChange((await source) ?? undefined);
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen
      progress={progress}
      heading={t(`onboarding.identity.${subject}.heading`)}
      description={
        isDenied ? undefined : t(`onboarding.identity.${subject}.description`)
      }
      footer={
        <>
          {!isDenied && (
            <Button
              icon={Camera}
              label={t('onboarding.identity.photo.capture')}
              disabled={permission !== 'granted'}
              busy={status === 'busy'}
              onPress={() => obtainPhoto(cameraRef.current?.capturePhoto())}
            />
          )}
          <Button
            variant={isDenied ? 'primary' : 'text'}
            icon={ImageIcon}
            label={t('onboarding.identity.photo.pick')}
            disabled={status === 'busy'}
            onPress={() => obtainPhoto(photos.pickFromLibrary())}
          />
          {isDenied && (
            <Button
              variant="text"
              label={t('common.openSettings')}
              onPress={() => links.openSettings()}
            />
          )}
        </>
      }
    >
      {status === 'failed' && (
        <Banner tone="danger" message={t('onboarding.identity.photo.failed')} />
      )}
      {isDenied ? (
        <EmptyState
          icon={CameraOff}
          color="warning"
          title={t('onboarding.identity.photo.deniedTitle')}
          message={t('onboarding.identity.photo.deniedMessage')}
        />
      ) : (
        <View style={styles.frame}>
          {permission === 'granted' && (
            <photos.CameraView
              ref={cameraRef}
              facing={isSelfie ? 'front' : 'back'}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View
            style={[styles.guide, isSelfie ? styles.face : styles.document]}
          />
        </View>
      )}
    </Screen>
  );
}

/** Takes or picks a photo, then shows it for review. */
export function PhotoStep(props: PhotoStepProps) {
  return props.photo ? <PhotoReview {...props} /> : <PhotoCapture {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.black,
  },
  guide: { position: 'absolute', borderWidth: 2, borderColor: colors.white },
  document: {
    width: '86%',
    aspectRatio: DOCUMENT_ASPECT_RATIO,
    borderRadius: radii.control,
  },
  face: { height: '68%', aspectRatio: 0.76, borderRadius: '50%' },
});
