import {reportsApi, useGetReportQuery} from '../store/reportsApi';
import {getPageItems} from '../store/serverApi';
import {selectNewestResult} from '../utils/selectNewestResult';

/** Returns the query of one report. It opens offline if the report is in the cached list. */
export function useReport(reportId) {
  const query = useGetReportQuery(reportId);
  const list = reportsApi.endpoints.listMyReports.useInfiniteQueryState('all');
  const listedReport = getPageItems(list.currentData).find(
    report => report.id === reportId,
  );

  return selectNewestResult(query, listedReport, list.fulfilledTimeStamp);
}
