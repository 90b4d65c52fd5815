import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {DeviceError} from '../deviceServices';
import {voiceNoteCacheDirectory} from './voiceNoteCache';
import {wrapFailure} from './wrapFailure';

const mediaDirectory = `${DocumentDirectoryPath}/media`;
const extensionsByMimeType = {'image/jpeg': 'jpg', 'audio/mp4': 'm4a'};

const getAbsolutePath = ({path}) => `${mediaDirectory}/${path}`;
const getUri = file => encodeURI(`file://${getAbsolutePath(file)}`);

/** `unlink` rejects if the path is missing. */
async function deletePath(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Deletes the file at `uri` only if it is in the app's temporary directory. Never rejects. */
export async function deleteTemporaryFile(uri) {
  const path = uri.replace('file://', '');
  // iOS names that directory both with and without `/private`.
  if (path.includes(TemporaryDirectoryPath.replace(/^\/private/, ''))) {
    await deletePath(path).catch(() => {});
  }
}

async function moveIntoMediaDirectory(uri, file) {
  await mkdir(mediaDirectory, {NSURLIsExcludedFromBackupKey: true});
  // The library strips `file://`, but does not decode the rest.
  await moveFile(decodeURI(uri), getAbsolutePath(file));
}

/** @returns {import('../deviceServices').FileService} */
export function createFileService() {
  return {
    async storeFile({uri, mimeType}) {
      const path = `${createUuid()}.${extensionsByMimeType[mimeType]}`;
      const file = {path, mimeType};
      await wrapFailure(
        moveIntoMediaDirectory(uri, file),
        'failed',
        'Cannot store the file',
      );
      return file;
    },
    getUri,
    async createUploadPart(file) {
      // XMLHttpRequest would report a missing file as a network error.
      if (!(await exists(getAbsolutePath(file)))) {
        throw new DeviceError('file_missing', `No file at path ${file.path}`);
      }
      return {uri: getUri(file), type: file.mimeType, name: file.path};
    },
    deleteFile: file => deletePath(getAbsolutePath(file)),
    async deleteAllFiles() {
      await deletePath(mediaDirectory);
      await deletePath(voiceNoteCacheDirectory);
    },
  };
}
