import {parseReportFilter} from '../utils/reportFilter';
import {useFormatters} from './useFormatters';
import {useUrlParams} from './useUrlParams';

/**
 * The report filter that the URL holds. Pass the result to ReportFilterBar and
 * its `filter` to the API. A link sets it with the API's parameter names.
 *
 * @param {{defaultPeriod?: string}} [options] 'anyTime' or a key of `dayCountByPeriod`.
 */
export function useReportFilter({defaultPeriod = 'anyTime'} = {}) {
  const [params, updateFilter] = useUrlParams();
  const today = useFormatters().getToday();
  return {
    ...parseReportFilter(params, {defaultPeriod, today}),
    defaultPeriod,
    updateFilter,
  };
}
