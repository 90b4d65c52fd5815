/**
 * Maps each kind of outbox item to its API operation. The payloads are:
 *
 * - `report`: `category`, `description`, `lat`, `lon`, `fixLat`, `fixLon`;
 *   `address` for display.
 * - `rating`: `facilityId`, `stars`, `comment`; `facilityName` for display.
 * - `task_update`: `taskId`, `action`, and that action's `lat`, `lon`,
 *   `isMocked`, `reason` and `note`; `reference` and `category` for display.
 * - `shift`: `action` (`start` or `end`), `lat`, `lon`.
 */

function createReportRequest({payload, photoUrls, voiceUrl}) {
  const {address, ...fields} = payload;
  return {operation: 'createReport', body: {...fields, photoUrls, voiceUrl}};
}

function createRatingRequest({payload, photoUrls}) {
  const {facilityId, stars, comment} = payload;
  return {
    operation: 'rateFacility',
    path: {id: facilityId},
    body: {stars, comment, photoUrls},
  };
}

const taskOperations = {
  accept: {operation: 'acceptTask'},
  start: {operation: 'startTask', photoField: 'beforePhotoUrl'},
  complete: {operation: 'completeTask', photoField: 'afterPhotoUrl'},
  block: {operation: 'blockTask'},
};

function createTaskRequest({payload, photoUrls, capturedAt}) {
  const {taskId, action, reference, category, ...fields} = payload;
  const {operation, photoField} = taskOperations[action];
  const photoFields = photoField && {[photoField]: photoUrls[0]};
  return {
    operation,
    path: {id: taskId},
    body: {...fields, ...photoFields, capturedAt},
  };
}

function createShiftRequest({payload, capturedAt}) {
  const {action, lat, lon} = payload;
  return {
    operation: action === 'start' ? 'startShift' : 'endShift',
    body: {lat, lon, capturedAt},
  };
}

const requestFactories = {
  report: createReportRequest,
  rating: createRatingRequest,
  task_update: createTaskRequest,
  shift: createShiftRequest,
};

/**
 * Sends an item whose files have all been uploaded.
 *
 * @param {import('./outboxStore').OutboxItem} item
 * @param {{api: import('@saaf/api-client').ApiClient, signal: AbortSignal}} context
 */
export function sendItemRequest(item, {api, signal}) {
  const {photos = [], voiceNote, uploadedUrls} = item;
  const {operation, path, body} = requestFactories[item.kind]({
    payload: item.payload,
    capturedAt: item.capturedAt,
    photoUrls: photos.map(photo => uploadedUrls[photo.path]),
    voiceUrl: voiceNote ? uploadedUrls[voiceNote.path] : undefined,
  });
  return api[operation]({path, body, idempotencyKey: item.id, signal});
}

/**
 * Items with the same key are sent in the order of their capture.
 *
 * @param {import('./outboxStore').OutboxItem} item
 */
export function getSequenceKey({id, kind, payload}) {
  if (kind === 'task_update') {
    return payload.taskId;
  }
  return kind === 'shift' ? kind : id;
}
