/** Creates the functions that turn an API error's `code` and `params` into a sentence. */
export function createErrorTranslators(t, {formatDateTime, formatDistance}) {
  /** A code whose params hold a distance or a time has a `_detailed` text that names it. */
  function getDetail({distanceMeters, nextRatingAt, retryAt}) {
    if (distanceMeters !== undefined) {
      return formatDistance(distanceMeters);
    }
    const instant = nextRatingAt ?? retryAt;
    return instant && formatDateTime(instant);
  }

  function getErrorText(error) {
    const detail = getDetail(error?.params ?? {});
    return t([`errors:codes.${error?.code}`, 'errors:codes.internal'], {
      detail,
      context: detail && 'detailed',
    });
  }

  /** Returns undefined if `error` has nothing about `field`. */
  function getFieldErrorText(error, field) {
    const code = error?.fieldErrors?.[field]?.code;
    return code && t([`errors:fields.${code}`, 'errors:fields.invalid']);
  }

  return {getErrorText, getFieldErrorText};
}
