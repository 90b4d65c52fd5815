/** Returns the thumbnail URL of a photo's signed `url`. */
export function getThumbnailUrl(url) {
  return `${url}&size=thumbnail`;
}

/** Formats `durationMs` as on a player, such as `1:05`. */
export function formatPlaybackTime(durationMs) {
  const totalSeconds = Math.round(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
