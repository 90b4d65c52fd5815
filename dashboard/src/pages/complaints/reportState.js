const dueSoonSeconds = 12 * 60 * 60;
const closedStatuses = ['rejected', 'withdrawn'];

/** Returns the report's status, or 'blocked' while its task is blocked. */
export function getDisplayStatus({status, task}) {
  return status === 'assigned' && task?.status === 'blocked'
    ? 'blocked'
    : status;
}

/** Returns 'assign' or 'reassign' if the server offers one, else undefined. */
export function getAssignAction({availableActions}) {
  return availableActions.find(action =>
    ['assign', 'reassign'].includes(action),
  );
}

/** Returns the report's task unless a reopening or a rejection has ended it. */
export function getCurrentTask({status, task}) {
  return ['assigned', 'in_progress', 'resolved'].includes(status)
    ? task
    : undefined;
}

/**
 * Returns where a report stands against its service level at `nowMs`.
 *
 * @returns {{state: 'met' | 'missed' | 'overdue' | 'dueSoon' | 'due', seconds: number} | null}
 *   Null for a report that was closed without work.
 */
export function getServiceLevel(report, nowMs) {
  if (closedStatuses.includes(report.status)) {
    return null;
  }
  const dueMs = Date.parse(report.dueAt);
  if (report.status === 'resolved') {
    const state = Date.parse(report.resolvedAt) <= dueMs ? 'met' : 'missed';
    return {state, seconds: report.resolutionSeconds};
  }
  const seconds = (dueMs - nowMs) / 1000;
  if (seconds < 0) {
    return {state: 'overdue', seconds: -seconds};
  }
  return {state: seconds <= dueSoonSeconds ? 'dueSoon' : 'due', seconds};
}

/** Returns whether all `reports` lie in one zone. */
export function areInOneZone(reports) {
  return reports.every(report => report.zoneId === reports[0].zoneId);
}
