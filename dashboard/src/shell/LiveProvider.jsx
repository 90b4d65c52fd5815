import {openLiveConnection} from '@saaf/api-client';
import {useQueryClient} from '@tanstack/react-query';
import {use, useEffect, useState} from 'react';

import {ServicesContext} from '../hooks/useApi';
import {LiveContext} from '../hooks/useIsLive';
import {createLiveRefetcher} from '../services/createLiveRefetcher';
import {discardToken} from '../services/storedValues';

/** Holds the live connection open, and refetches whatever its events concern. */
export function LiveProvider({token, children}) {
  const {apiUrl} = use(ServicesContext);
  const queryClient = useQueryClient();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    const refetcher = createLiveRefetcher(queryClient);
    const connection = openLiveConnection({
      baseUrl: apiUrl,
      token,
      onEvent: refetcher.handleEvent,
      onUnauthorized: () => discardToken(token),
      onConnectionChange(isConnected) {
        setIsLive(isConnected);
        // The server does not replay the events that a client missed.
        if (isConnected) {
          refetcher.refetchAll();
        }
      },
    });
    return () => connection.close();
  }, [apiUrl, queryClient, token]);

  return <LiveContext value={isLive}>{children}</LiveContext>;
}
