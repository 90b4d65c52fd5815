import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {DeviceError} from '../deviceServices';
import {deleteTemporaryFile} from './files';
import {wrapFailure} from './wrapFailure';

const maxEdgePixels = 1600;
const maxSizeBytes = 2_000_000;
/** Tried in order. The first gives about 300 KB for a street scene. */
const jpegQualities = [70, 50, 30];

const errorCodesByPickerCode = {
  permission: 'permission_denied',
  camera_unavailable: 'unavailable',
};

/** The picker never rejects: it resolves to a cancellation, an error or assets. */
function parsePickerResponse({errorCode, errorMessage, assets = []}) {
  if (errorCode) {
    throw new DeviceError(
      errorCodesByPickerCode[errorCode] ?? 'failed',
      `Image picker failed: ${errorMessage ?? errorCode}`,
    );
  }
  return assets.map(({uri, type, width, height}) => ({
    uri,
    mimeType: type,
    width,
    height,
  }));
}

/** The resizer applies the EXIF orientation, and drops the metadata. */
function resizePhoto(uri, quality) {
  const rotationDegrees = 0;
  const outputPath = null;
  const keepsMetadata = false;
  return ImageResizer.createResizedImage(
    uri,
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    quality,
    rotationDegrees,
    outputPath,
    keepsMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
}

async function compressPhoto(photo) {
  for (const quality of jpegQualities) {
    const {uri, width, height, size} = await wrapFailure(
      resizePhoto(photo.uri, quality),
      'failed',
      'Cannot resize the photo',
    );
    if (size <= maxSizeBytes) {
      // The picker's copy is several megabytes, and may hold GPS tags.
      await deleteTemporaryFile(photo.uri);
      return {uri, mimeType: 'image/jpeg', width, height};
    }
  }
  throw new DeviceError('failed', `The photo exceeds ${maxSizeBytes} bytes`);
}

/** @returns {import('../deviceServices').PhotoService} */
export function createPhotoService() {
  return {
    async takePhoto() {
      const response = await launchCamera({mediaType: 'photo'});
      return parsePickerResponse(response)[0] ?? null;
    },
    async pickPhotos({maxCount}) {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'compatible',
      });
      // Android's fallback document picker ignores selectionLimit.
      return parsePickerResponse(response).slice(0, maxCount);
    },
    compressPhoto,
  };
}
