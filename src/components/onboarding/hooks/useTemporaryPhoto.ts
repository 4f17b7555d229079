import { useEffect, useState } from 'react';

import { type Photo, useServices } from '../../../services';

/** State for a photo whose file is deleted when it is replaced and when the caller unmounts. */
export function useTemporaryPhoto() {
  const { photos, crashReporter } = useServices();
  const [photo, setPhoto] = useState<Photo>();

  useEffect(
    () => () => {
      if (photo) {
        photos.deletePhoto(photo).catch(crashReporter.captureError);
      }
    },
    [crashReporter, photo, photos]
  );

  return [photo, setPhoto] as const;
}
