/** The icon of each report category, in the order of the form. */
export const categoryIcons = {
  garbage_pile: 'garbage-pile',
  overflowing_bin: 'trash',
  dirty_toilet: 'toilet',
  water_leak: 'droplets',
  blocked_drain: 'waves-horizontal',
  other: 'ellipsis',
};

/**
 * Returns the report in an outbox `item` with the fields of a server report. Its
 * `status` is `waiting` or `refused`, and its media URLs are local.
 */
function createUnsentReport(item, files) {
  const {id, payload, photos, voiceNote, capturedAt, error} = item;
  const photoUrls = photos.map(photo => files.getUri(photo));
  return {
    ...payload,
    id,
    status: error ? 'refused' : 'waiting',
    createdAt: capturedAt,
    photoUrls,
    thumbnailUrl: photoUrls[0],
    voiceUrl: voiceNote && files.getUri(voiceNote),
    voiceDurationSeconds: voiceNote && voiceNote.durationMs / 1000,
    outboxItem: item,
  };
}

/**
 * Returns the unsent reports, newest first, followed by `serverReports`. An item
 * whose response was lost is already among `serverReports`, and is left out.
 */
export function mergeReports(serverReports, outboxItems, files) {
  const receivedIds = new Set(serverReports.map(report => report.clientId));
  const unsentReports = outboxItems
    .filter(item => item.kind === 'report' && !receivedIds.has(item.id))
    .map(item => createUnsentReport(item, files))
    .reverse();
  return [...unsentReports, ...serverReports];
}

/** Whether `report` can be reopened at `nowMs`, which may be later than its last refresh. */
export function canReopen({availableActions, reopenDeadline}, nowMs) {
  return (
    availableActions.includes('reopen') && nowMs <= Date.parse(reopenDeadline)
  );
}
