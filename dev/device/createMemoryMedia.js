import {DeviceError} from '../../app/src/services/deviceServices';

/** Creates the media services for unit tests. Files are names without content. */
export function createMemoryMedia() {
  const storedPaths = new Set();
  let fileCount = 0;
  let playback = null;

  const createFileName = extension => `file-${++fileCount}.${extension}`;
  const createPhoto = () => ({
    uri: `file:///cache/${createFileName('jpg')}`,
    mimeType: 'image/jpeg',
    width: 1600,
    height: 1200,
  });

  async function stopPlayback() {
    const stopped = playback;
    playback = null;
    stopped?.onEnd();
  }

  return {
    storedPaths,
    createAudioFile: () => ({
      uri: `file:///cache/${createFileName('m4a')}`,
      mimeType: 'audio/mp4',
    }),
    photos: {
      takePhoto: async () => createPhoto(),
      pickPhotos: async () => [createPhoto()],
      compressPhoto: async () => createPhoto(),
    },
    files: {
      async storeFile({uri, mimeType}) {
        const path = `media/${createFileName(uri.split('.').pop())}`;
        storedPaths.add(path);
        return {path, mimeType};
      },
      getUri: ({path}) => `file:///documents/${path}`,
      async createUploadPart({path}) {
        if (!storedPaths.has(path)) {
          throw new DeviceError('file_missing', `No file at path ${path}`);
        }
        return path;
      },
      async deleteFile({path}) {
        storedPaths.delete(path);
      },
      deleteAllFiles: async () => storedPaths.clear(),
    },
    player: {
      async startPlayback(uri, options) {
        await stopPlayback();
        playback = options;
      },
      stopPlayback,
      prefetch: async () => {},
    },
  };
}
