import {sortByDistance} from '../../utils/geo';

/**
 * @typedef {object} AlertTarget
 * @property {?{lat: number, lon: number, accuracyM: number, isApproximate: boolean}} position Null if there has never been a fix.
 * @property {object} [center] A help center, with `distanceMeters` if there is a position.
 */

/**
 * Chooses the position and the help center of an alert: the current `fix`, else `lastFix` marked
 * approximate, else no position and the center nearest `homeArea`.
 * @returns {AlertTarget}
 */
export function findAlertTarget({fix, lastFix, homeArea, helpCenters}) {
  const knownFix = fix ?? lastFix;
  if (knownFix) {
    const {lat, lon, accuracyM} = knownFix;
    return {
      position: {lat, lon, accuracyM, isApproximate: !fix},
      center: sortByDistance(helpCenters, knownFix)[0],
    };
  }
  const nearestId = homeArea && sortByDistance(helpCenters, homeArea)[0]?.id;
  return {
    position: null,
    center: helpCenters.find(center => center.id === nearestId),
  };
}

/** Returns `SOS <lat>,<lon> acc <m>m <time>`. Help centers rely on this format, so it is never translated. */
export function formatSosMessage(position, localTime) {
  if (!position) {
    return `SOS location unknown ${localTime}`;
  }
  const {lat, lon, accuracyM, isApproximate} = position;
  const message = `SOS ${lat.toFixed(5)},${lon.toFixed(5)} acc ${Math.round(accuracyM)}m ${localTime}`;
  return isApproximate ? `${message} approximate` : message;
}
