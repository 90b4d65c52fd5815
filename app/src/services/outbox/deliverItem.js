import {sendItemRequest} from './outboxRequests';

/** Returns the photos and the voice note of an outbox entry or a draft. */
export function listFiles({photos = [], voiceNote}) {
  return voiceNote ? [...photos, voiceNote] : photos;
}

async function uploadMissingFiles(
  item,
  {api, files, signal, uploadTimeoutMs, saveUrls},
) {
  let {uploadedUrls} = item;
  for (const file of listFiles(item)) {
    if (!uploadedUrls[file.path]) {
      const body = new FormData();
      body.append('file', await files.createUploadPart(file));
      const {url} = await api.uploadMedia({
        body,
        signal,
        timeoutMs: uploadTimeoutMs,
      });
      uploadedUrls = {...uploadedUrls, [file.path]: url};
      await saveUrls(uploadedUrls);
    }
  }
  return {...item, uploadedUrls};
}

async function uploadAndSend(item, context) {
  const uploadedItem = await uploadMissingFiles(item, context);
  return sendItemRequest(uploadedItem, context);
}

/**
 * Uploads the files that have no URL yet, one per request, then sends the item.
 * Resolves to the response body.
 *
 * @param {import('./outboxStore').OutboxItem} item
 * @param {object} context
 * @param {import('@saaf/api-client').ApiClient} context.api
 * @param {import('../deviceServices').FileService} context.files
 * @param {AbortSignal} context.signal
 * @param {number} [context.uploadTimeoutMs] Replaces the client's timeout.
 * @param {(uploadedUrls: Record<string, string>) => Promise<unknown>} context.saveUrls
 *   Persists the progress, so that the next attempt resumes from it.
 */
export async function deliverItem(item, context) {
  try {
    return await uploadAndSend(item, context);
  } catch (error) {
    if (error.code !== 'media_expired') {
      throw error;
    }
    await context.saveUrls({});
    return uploadAndSend({...item, uploadedUrls: {}}, context);
  }
}
