import {createSearchParams} from 'react-router';

import {useReportFilter} from '../../hooks/useReportFilter';

/** The controls of ReportFilterBar that the heatmap, metrics and exports accept. */
export const filterFields = ['zoneId', 'category', 'period'];

function buildPath(path, params) {
  const entries = Object.entries(params).filter(([, value]) => value);
  return `${path}?${createSearchParams(Object.fromEntries(entries))}`;
}

/**
 * The report filter of the analytics pages. `query` holds its API parameters,
 * and `getLink(path, params)` carries it to another page.
 */
export function useAnalyticsFilter() {
  const reportFilter = useReportFilter({defaultPeriod: 'last30Days'});
  const {zoneId, category, from, to} = reportFilter.filter;
  const {period} = reportFilter;
  const periodParams = period === 'custom' ? {from, to} : {period};
  return {
    reportFilter,
    query: {zoneId, category, from, to},
    getLink: (path, params) =>
      buildPath(path, {zoneId, category, ...periodParams, ...params}),
  };
}
