import {CommonActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDevice} from '../hooks/useDevice';
import {findLinkRoute} from '../utils/links';

/**
 * Opens deep links and notification taps. A link that arrives while `canNavigate` is false, at a
 * cold start or before sign-in, is kept until it is true.
 */
export function useDeepLinks(navigationRef, canNavigate) {
  const {links} = useDevice();
  const [pendingRoute, setPendingRoute] = useState(null);

  useEffect(() => {
    const receiveUrl = url => url && setPendingRoute(findLinkRoute(url));
    links.getInitialUrl().then(receiveUrl);
    return links.onUrl(receiveUrl);
  }, [links]);

  useEffect(() => {
    if (pendingRoute && canNavigate) {
      const {name, params, pop} = pendingRoute;
      navigationRef.dispatch(CommonActions.navigate(name, params, {pop}));
      setPendingRoute(null);
    }
  }, [canNavigate, navigationRef, pendingRoute]);
}
