import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/base';
import {useDevice} from './useDevice';
import {usePermission} from './usePermission';
import {useRuntime} from './useRuntime';

/**
 * Gets photos from the camera or the gallery, compressed and in durable storage.
 * A failure is shown as a toast, and resolves as a cancellation does.
 */
export function usePhotoCapture() {
  const {t} = useTranslation('media');
  const {showToast} = useToast();
  const {photos, files} = useDevice();
  const {persistor} = useRuntime();
  const camera = usePermission('camera');
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhotos(getOriginals) {
    const storedPhotos = [];
    setIsCapturing(true);
    try {
      // Android may kill the process while the camera or the gallery is open.
      await persistor.flush();
      for (const original of await getOriginals()) {
        const compressed = await photos.compressPhoto(original);
        storedPhotos.push(await files.storeFile(compressed));
      }
    } catch {
      showToast(t('photoFailed'), {tone: 'danger'});
    }
    setIsCapturing(false);
    return storedPhotos;
  }

  /** Resolves to a `StoredFile`, or to `undefined` if no photo was taken. */
  async function takePhoto(subject) {
    if (!(await camera.request())) {
      return undefined;
    }
    const [storedPhoto] = await capturePhotos(async () => {
      const original = await photos.takePhoto(subject);
      return original ? [original] : [];
    });
    return storedPhoto;
  }

  /** Resolves to at most `maxCount` `StoredFile`s. */
  function pickPhotos(maxCount) {
    return capturePhotos(() => photos.pickPhotos({maxCount}));
  }

  return {takePhoto, pickPhotos, isCapturing, isCameraDenied: camera.isDenied};
}
