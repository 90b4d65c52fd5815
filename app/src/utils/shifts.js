/** The server closes a shift after this long. */
const maxShiftDurationMs = 16 * 3_600_000;

/** Closes `shift` as the server would have by `nowMs`. */
function closeIfExpired(shift, nowMs) {
  const expiresAtMs = Date.parse(shift.startAt) + maxShiftDurationMs;
  if (shift.endAt || nowMs < expiresAtMs) {
    return shift;
  }
  return {
    ...shift,
    endAt: new Date(expiresAtMs).toISOString(),
    isAutoClosed: true,
  };
}

function applyShiftEvent(shifts, {id, payload, capturedAt}) {
  const currentShifts = shifts.map(shift =>
    closeIfExpired(shift, Date.parse(capturedAt)),
  );
  const openShift = findOpenShift(currentShifts);
  if (payload.action === 'end') {
    return currentShifts.map(shift =>
      shift === openShift
        ? {...shift, endAt: capturedAt, isWaiting: true}
        : shift,
    );
  }
  // If a shift is open, it is this one: the server has it, but the response was lost.
  return openShift
    ? currentShifts
    : [{id, startAt: capturedAt, isWaiting: true}, ...currentShifts];
}

/** Returns the shift that has not ended, if any. */
export function findOpenShift(shifts) {
  return shifts.find(shift => !shift.endAt);
}

/**
 * Returns `shifts`, newest first, as they will be at `nowMs` once the events in
 * `outboxItems` have arrived. A shift with an unsent event has `isWaiting`.
 */
export function applyOutboxToShifts(shifts, outboxItems, nowMs) {
  return outboxItems
    .filter(item => item.kind === 'shift' && !item.error)
    .reduce(applyShiftEvent, shifts)
    .map(shift => closeIfExpired(shift, nowMs));
}
