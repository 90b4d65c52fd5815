/**
 * Returns an audit entry's target and details in words. It leaves out details
 * that it does not know, since those may be ids or enum values.
 */
export function describeAuditEntry(
  t,
  {action, targetName, details},
  formatDate,
) {
  const {
    type,
    kind,
    name,
    role,
    from,
    to,
    zoneIds,
    createdCount,
    updatedCount,
  } = details;
  const parts = [
    targetName,
    t(`subject.${type ?? kind}`, {defaultValue: ''}),
    name,
    role && t(`role.${role}`),
    zoneIds && t('filter.zoneId.summary', {count: zoneIds.length}),
    action === 'role_changed' &&
      t('roleChange', {from: t(`role.${from}`), to: t(`role.${to}`)}),
    action === 'data_imported' &&
      t('importCounts', {createdCount, updatedCount}),
    action === 'data_exported' && details.format?.toUpperCase(),
    action === 'data_exported' &&
      (from ?? to) &&
      `${formatDate(from)} – ${formatDate(to)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
