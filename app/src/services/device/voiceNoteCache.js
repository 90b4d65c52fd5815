import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {createLock} from '../createLock';

/** The system may delete its files when storage is low. */
export const voiceNoteCacheDirectory = `${CachesDirectoryPath}/voice-notes`;

const runExclusive = createLock();

/** A file is named by its media id, because the signature in `url` changes daily. */
function getCachePath(url) {
  const mediaId = url.split('?')[0].split('/').pop();
  return `${voiceNoteCacheDirectory}/${mediaId}.m4a`;
}

async function downloadIfMissing(url) {
  const path = getCachePath(url);
  if (await exists(path)) {
    return;
  }
  await mkdir(voiceNoteCacheDirectory);
  // An interrupted download must not pass for a complete one.
  const partialPath = `${path}.part`;
  const {statusCode} = await downloadFile({fromUrl: url, toFile: partialPath})
    .promise;
  if (statusCode === 200) {
    await moveFile(partialPath, path);
  }
}

/** Downloads the voice note at the signed `url`, unless it is cached already. */
export function cacheVoiceNote(url) {
  return runExclusive(() => downloadIfMissing(url));
}

/** Resolves to the file URI of the cached copy of `uri`, or else to `uri`. */
export async function resolveVoiceNoteUri(uri) {
  const path = getCachePath(uri);
  return (await exists(path)) ? `file://${path}` : uri;
}
