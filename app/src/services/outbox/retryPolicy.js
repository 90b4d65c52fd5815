import {ApiError} from '@saaf/api-client';
import {getSequenceKey} from './outboxRequests';

const minRetryDelayMs = 30_000;
const maxRetryDelayMs = 30 * 60_000;

/**
 * The upload timeout of an item that has timed out before. A phone reports bytes as sent
 * when they enter the socket's buffer, which can hold a whole photo, so a slow upload
 * shows no progress while it drains.
 */
export const slowUploadTimeoutMs = 120_000;

/** Returns the delay after `attemptCount` failures: 30 s, doubling up to 30 min. */
export function getRetryDelayMs(attemptCount) {
  return Math.min(minRetryDelayMs * 2 ** (attemptCount - 1), maxRetryDelayMs);
}

/** Whether sending the same item again cannot succeed. */
export function isPermanentError(error) {
  return error instanceof ApiError
    ? !error.isTransient
    : error.code === 'file_missing';
}

/**
 * Returns the items that wait for no earlier item of their sequence. A refused
 * item is left out, and holds back no other.
 *
 * @param {import('./outboxStore').OutboxItem[]} items
 */
export function listSendableItems(items) {
  const sequenceKeys = new Set();
  const sendableItems = [];
  for (const item of items) {
    const sequenceKey = getSequenceKey(item);
    if (!item.error && !sequenceKeys.has(sequenceKey)) {
      sequenceKeys.add(sequenceKey);
      sendableItems.push(item);
    }
  }
  return sendableItems;
}
