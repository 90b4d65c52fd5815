/** Returns the text of a period whose `from` or `to` may be missing. */
export function describePeriod({from, to}, {t, formatDate}) {
  const dates = {from: formatDate(from), to: formatDate(to)};
  if (from && to) {
    return from === to ? dates.from : t('range.between', dates);
  }
  return t(from ? 'range.since' : 'range.until', dates);
}
