import {DeviceError} from '../../../app/src/services/deviceServices';

const maxEdgePixels = 1600;
const jpegQuality = 0.8;

async function createPhoto(blob) {
  try {
    const {width, height} = await createImageBitmap(blob);
    return {uri: URL.createObjectURL(blob), mimeType: blob.type, width, height};
  } catch (cause) {
    throw new DeviceError('failed', `Cannot decode ${blob.type}`, {cause});
  }
}

async function compressPhoto({uri, width, height}) {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return createPhoto(
    await canvas.convertToBlob({type: 'image/jpeg', quality: jpegQuality}),
  );
}

/**
 * Creates a `PhotoService` whose camera and gallery return the queued files
 * first, and otherwise a new illustration from the dev inbox.
 */
export function createBrowserPhotos(inboxUrl) {
  const queuedBlobs = [];

  async function fetchIllustration({category, stage = 'before'} = {}) {
    const [seed] = crypto.getRandomValues(new Uint32Array(1));
    const query = new URLSearchParams({
      stage,
      seed,
      ...(category && {category}),
    });
    try {
      return await (await fetch(`${inboxUrl}/illustration?${query}`)).blob();
    } catch (cause) {
      throw new DeviceError('unavailable', `Cannot reach ${inboxUrl}`, {cause});
    }
  }

  async function takePhoto(subject) {
    return createPhoto(
      queuedBlobs.shift() ?? (await fetchIllustration(subject)),
    );
  }

  function pickPhotos({maxCount}) {
    const length = Math.min(maxCount, Math.max(1, queuedBlobs.length));
    return Promise.all(Array.from({length}, () => takePhoto()));
  }

  return {
    service: {takePhoto, pickPhotos, compressPhoto},
    queuePhoto: blob => queuedBlobs.push(blob),
  };
}
