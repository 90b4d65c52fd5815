const secondsPerHour = 3600;

/** Lists the measures of a Worker in display order; `formatValue(worker)` returns the text. */
export function listWorkerMeasures({t, formatNumber, formatPercent}) {
  return [
    {
      id: 'presentDays',
      label: t('workers.presentDays'),
      formatValue: worker => formatNumber(worker.presentDayCount),
    },
    {
      id: 'hours',
      label: t('workers.hours'),
      formatValue: worker => formatNumber(worker.shiftSeconds / secondsPerHour),
    },
    {
      id: 'completed',
      label: t('workers.completed'),
      formatValue: worker => formatNumber(worker.completions.completedCount),
    },
    ...['confirmationRate', 'reopenRate'].map(id => ({
      id,
      label: t(`measure.${id}`),
      formatValue: worker => formatPercent(worker.completions[id]),
    })),
  ];
}
