import {openLiveConnection} from '@saaf/api-client';
import {useQueryClient} from '@tanstack/react-query';
import {use, useEffect, useState} from 'react';

import {ServicesContext} from '../hooks/useApi';
import {LiveContext} from '../hooks/useIsLive';
import {discardToken} from '../services/storedValues';
import {createThrottledTask} from '../utils/createThrottledTask';

const refetchIntervalMs = 1000;

const operationIdsByEventType = {
  report_changed: [
    'listReports',
    'getQueueCounts',
    'getReport',
    'listDuplicateReports',
  ],
  alert_changed: ['listAlerts'],
  notification: ['listNotifications', 'listFacilityRecords'],
};

function createRefetchers(queryClient) {
  const refetch = async operationIds => {
    const predicate = query => operationIds.includes(query.queryKey[0]);
    // A first load that is in flight may predate the event, and invalidation
    // would adopt its result. Wait for it, then fetch again.
    await queryClient.refetchQueries(
      {predicate, fetchStatus: 'fetching'},
      {cancelRefetch: false},
    );
    await queryClient.invalidateQueries({predicate});
  };
  return new Map(
    Object.entries(operationIdsByEventType).map(([type, operationIds]) => [
      type,
      createThrottledTask(() => refetch(operationIds), refetchIntervalMs),
    ]),
  );
}

/**
 * Refetches the queries that each live event concerns, and all of them after
 * each connection, since the server does not replay missed events.
 */
export function LiveProvider({token, children}) {
  const {apiUrl} = use(ServicesContext);
  const queryClient = useQueryClient();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    const refetchers = createRefetchers(queryClient);
    const connection = openLiveConnection({
      baseUrl: apiUrl,
      token,
      onEvent: event => refetchers.get(event.type)?.(),
      onUnauthorized: () => discardToken(token),
      onConnectionChange(isConnected) {
        setIsLive(isConnected);
        if (isConnected) {
          refetchers.forEach(refetch => refetch());
        }
      },
    });
    return () => connection.close();
  }, [apiUrl, queryClient, token]);

  return <LiveContext value={isLive}>{children}</LiveContext>;
}
