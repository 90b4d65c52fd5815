const targetComplianceRate = 0.8;
const poorComplianceRate = 0.7;
const minNotableChange = 0.005;
const secondsPerMinute = 60;

/** Returns 'success', 'warning' or 'danger' for a compliance rate. */
export function getComplianceTone(rate) {
  if (rate >= targetComplianceRate) {
    return 'success';
  }
  return rate >= poorComplianceRate ? 'warning' : 'danger';
}

function describeCountChange(metrics, {t, formatPercent}) {
  const previousCount = metrics.previousSummary?.reportCount;
  if (!previousCount) {
    return t('change.noPrevious');
  }
  const change = metrics.summary.reportCount / previousCount - 1;
  const isSame = Math.abs(change) < minNotableChange;
  const direction = change > 0 ? 'more' : 'fewer';
  return t(`change.${isSame ? 'same' : direction}`, {
    amount: formatPercent(Math.abs(change)),
    count: metrics.previousDayCount,
  });
}

function describeMedianChange(metrics, {t, formatRoundedDuration}) {
  const seconds = metrics.summary.medianResolutionSeconds;
  const previousSeconds = metrics.previousSummary?.medianResolutionSeconds;
  if (seconds === undefined) {
    return t('summary.nothingResolved');
  }
  if (previousSeconds === undefined) {
    return t('change.noPrevious');
  }
  const difference = Math.abs(seconds - previousSeconds);
  const direction = seconds < previousSeconds ? 'faster' : 'slower';
  return t(`change.${difference < secondsPerMinute ? 'same' : direction}`, {
    amount: formatRoundedDuration(difference),
    count: metrics.previousDayCount,
  });
}

/**
 * Returns the headline figures that the dashboard and the PDF both show.
 *
 * @param {import('@saaf/api-client').Schemas['ReportMetrics']} metrics
 * @param {object} formatters The formatters, with `t` of the `analytics` namespace.
 * @returns {Array<{label: string, value: string, detail: string}>}
 */
export function listHeadlineFigures(metrics, formatters) {
  const {t, formatNumber, formatPercent, formatDuration} = formatters;
  const {summary} = metrics;
  return [
    {
      label: t('summary.reports'),
      value: formatNumber(summary.reportCount),
      detail: describeCountChange(metrics, formatters),
    },
    {
      label: t('summary.compliance'),
      value: formatPercent(summary.complianceRate),
      detail:
        summary.dueCount === 0
          ? t('summary.nothingDue')
          : t('summary.metOfDue', {
              met: formatNumber(summary.metCount),
              due: formatNumber(summary.dueCount),
            }),
    },
    {
      label: t('summary.median'),
      value: formatDuration(summary.medianResolutionSeconds),
      detail: describeMedianChange(metrics, formatters),
    },
    {
      label: t('summary.reopened'),
      value: formatPercent(summary.reopenRate, 1),
      detail: t('summary.reopenedOfResolved', {
        reopened: formatNumber(summary.reopenedCount),
        resolved: formatNumber(summary.everResolvedCount),
      }),
    },
  ];
}

/**
 * Lists the measures of a ReportSummary in display order. `id` is the property,
 * and `formatValue(summary)` returns its text.
 */
export function listMeasures(formatters) {
  const {t, formatNumber, formatPercent, formatDuration} = formatters;
  const formatSmallRate = rate => formatPercent(rate, 1);
  const formattersById = {
    reportCount: formatNumber,
    complianceRate: formatPercent,
    overdueCount: formatNumber,
    medianResolutionSeconds: formatDuration,
    confirmationRate: formatPercent,
    reopenRate: formatSmallRate,
    rejectionRate: formatSmallRate,
  };
  return Object.entries(formattersById).map(([id, format]) => ({
    id,
    label: t(`measure.${id}`),
    formatValue: summary => format(summary?.[id]),
  }));
}
