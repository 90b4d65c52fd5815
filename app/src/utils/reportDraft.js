import {getDistanceMeters} from './geo';

export const minDescriptionLength = 10;
export const maxPinDistanceMeters = 200;

/** Absorbs the error of linear interpolation, so that the server accepts a limited pin. */
const pinMarginMeters = 0.5;

const maxFixAgeMs = 60_000;
const maxManualPinAgeMs = 30 * 60_000;

/** @typedef {import('../store/reportDraftSlice').ReportDraft} ReportDraft */

/** Whether `draft` has a photo, a voice note or any text. */
export function hasContent({photos, voiceNote, description}) {
  return photos.length > 0 || Boolean(voiceNote) || description.trim() !== '';
}

/**
 * Returns the first part that `draft` lacks, or `null` if it can be sent.
 *
 * @param {ReportDraft} draft
 * @returns {'category' | 'evidence' | 'location' | null}
 */
export function findMissingPart({
  category,
  photos,
  voiceNote,
  description,
  location,
}) {
  const codePointCount = [...description.trim()].length;
  if (!category) {
    return 'category';
  }
  if (
    photos.length === 0 &&
    !voiceNote &&
    codePointCount < minDescriptionLength
  ) {
    return 'evidence';
  }
  return location ? null : 'location';
}

/**
 * Whether the location of `draft` must be taken again. A draft with content
 * keeps the location where that content was captured.
 */
export function isLocationExpired(draft, nowMs) {
  if (!draft.location || hasContent(draft)) {
    return false;
  }
  const {isManual, updatedAtMs} = draft.location;
  return nowMs - updatedAtMs > (isManual ? maxManualPinAgeMs : maxFixAgeMs);
}

/** Returns `pin` itself if it is within 200 m of `fix`, or else the nearest point that is. */
export function limitPin(pin, fix) {
  const distanceMeters = getDistanceMeters(fix, pin);
  if (distanceMeters <= maxPinDistanceMeters) {
    return pin;
  }
  const ratio = (maxPinDistanceMeters - pinMarginMeters) / distanceMeters;
  return {
    lat: fix.lat + (pin.lat - fix.lat) * ratio,
    lon: fix.lon + (pin.lon - fix.lon) * ratio,
  };
}

/**
 * Returns the outbox entry for a complete `draft`.
 *
 * @param {ReportDraft} draft
 * @param {string} [address] Shown until the server has assigned one.
 */
export function createReportEntry(
  {category, description, photos, voiceNote, location},
  address,
) {
  const {pin, fix, areaName} = location;
  return {
    kind: 'report',
    payload: {
      category,
      description: description.trim(),
      lat: pin.lat,
      lon: pin.lon,
      fixLat: fix?.lat,
      fixLon: fix?.lon,
      address: address ?? areaName,
    },
    photos,
    voiceNote,
  };
}

/** Returns the draft that edits the report in the outbox `item`. */
export function createDraftFromItem(
  {payload, photos, voiceNote = null},
  nowMs,
) {
  const {category, description, lat, lon, fixLat, fixLon} = payload;
  const fix = fixLat === undefined ? undefined : {lat: fixLat, lon: fixLon};
  return {
    category,
    description,
    photos,
    voiceNote,
    location: {pin: {lat, lon}, fix, isManual: true, updatedAtMs: nowMs},
  };
}
