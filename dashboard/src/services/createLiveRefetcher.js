import {createThrottledTask} from '../utils/createThrottledTask';

const listRefetchIntervalMs = 1000;

const listOperationIdsByEventType = {
  report_changed: ['listReports', 'getQueueCounts', 'listDuplicateReports'],
  alert_changed: ['listAlerts'],
  notification: ['listNotifications', 'listFacilityRecords'],
};

/**
 * Maps live events to refetches. A list is refetched at most once a second
 * however many events arrive, and a single report only for its own events.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 */
export function createLiveRefetcher(queryClient) {
  async function refetchQueries(filters) {
    // A first load that is in flight may predate the event, and invalidation
    // would adopt its result. Wait for it, then fetch again.
    await queryClient.refetchQueries(
      {...filters, fetchStatus: 'fetching'},
      {cancelRefetch: false},
    );
    await queryClient.invalidateQueries(filters);
  }

  const listRefetchers = new Map(
    Object.entries(listOperationIdsByEventType).map(([type, operationIds]) => {
      const predicate = query => operationIds.includes(query.queryKey[0]);
      return [
        type,
        createThrottledTask(
          () => refetchQueries({predicate}),
          listRefetchIntervalMs,
        ),
      ];
    }),
  );

  return {
    handleEvent({type, id}) {
      listRefetchers.get(type)?.();
      if (type === 'report_changed') {
        refetchQueries({queryKey: ['getReport', {path: {id}}]});
      }
    },
    refetchAll() {
      listRefetchers.forEach(refetchLists => refetchLists());
      refetchQueries({queryKey: ['getReport']});
    },
  };
}
