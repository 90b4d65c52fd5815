/** Returns `items` without `item` if it is present, and with it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** Returns `values` without the entries that are null, undefined or ''. */
export function omitEmptyValues(values) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => (value ?? '') !== ''),
  );
}
