import {DeviceError} from '../../../app/src/services/deviceServices';

const extensionsByMimeType = {'image/jpeg': 'jpg', 'audio/mp4': 'm4a'};

/**
 * Creates a `FileService` whose files survive a reload, in the Cache API.
 *
 * @param {string} cacheName Separates the files of phones in different tabs.
 */
export async function createBrowserFiles(cacheName) {
  const cache = await caches.open(cacheName);
  const entriesByPath = new Map();

  function addEntry(path, blob) {
    entriesByPath.set(path, {blob, uri: URL.createObjectURL(blob)});
  }

  async function deleteFile({path}) {
    entriesByPath.delete(path);
    await cache.delete(`/${path}`);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    addEntry(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    async storeFile({uri, mimeType}) {
      const path = `${crypto.randomUUID()}.${extensionsByMimeType[mimeType]}`;
      const blob = await (await fetch(uri)).blob();
      await cache.put(`/${path}`, new Response(blob));
      addEntry(path, blob);
      return {path, mimeType};
    },
    getUri: ({path}) => entriesByPath.get(path)?.uri ?? `missing:${path}`,
    async createUploadPart({path, mimeType}) {
      const entry = entriesByPath.get(path);
      if (!entry) {
        throw new DeviceError('file_missing', `No file at path ${path}`);
      }
      return new File([entry.blob], path, {type: mimeType});
    },
    deleteFile,
    async deleteAllFiles() {
      const paths = [...entriesByPath.keys()];
      await Promise.all(paths.map(path => deleteFile({path})));
    },
  };
}
