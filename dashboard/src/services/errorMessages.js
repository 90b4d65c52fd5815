const limitNamesByCode = {
  too_short: ['min'],
  too_long: ['max'],
  too_many: ['max'],
  out_of_range: ['min', 'max'],
};

/**
 * Returns the user's message for an ApiError, or for any `{code, params}`.
 * Anything else gets a general message: a raw error is never shown.
 */
export function translateError(t, {code, params}) {
  if (code === 'in_use' && params?.usages) {
    const usages = Object.entries(params.usages).map(([name, count]) =>
      t([`errors:usages.${name}`, 'errors:usages.records'], {count}),
    );
    return t('errors:inUseBy', {usages});
  }
  if (code === 'invalid_transition' && params?.status) {
    const status = t(`common:status.${params.status}`);
    return t('errors:currentStatus', {status});
  }
  return t([`errors:codes.${code}`, 'errors:codes.internal'], {
    replace: params,
  });
}

/** Returns the user's message for one entry of `ApiError.fieldErrors`. */
export function translateFieldError(t, {code, params = {}}) {
  const hasLimits = limitNamesByCode[code]?.every(
    name => params[name] !== undefined,
  );
  const group = hasLimits ? 'fieldLimits' : 'fields';
  return t([`errors:${group}.${code}`, 'errors:fields.invalid'], {
    replace: params,
  });
}
