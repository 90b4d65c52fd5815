import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {
  draftChanged,
  draftFixReceived,
  selectReportDraft,
} from '../store/reportDraftSlice';
import {isLocationExpired} from '../utils/reportDraft';
import {useAppActive} from './useAppActive';
import {usePinAddress} from './usePinAddress';
import {usePosition} from './usePosition';

/**
 * Gives the report draft a location while its screen is visible.
 * `status` is `located`, `locating`, `denied` or `unavailable`.
 */
export function useDraftLocation() {
  const store = useStore();
  const dispatch = useDispatch();
  const {location} = useSelector(selectReportDraft);
  const isFocused = useIsFocused();
  const isVisible = useAppActive() && isFocused;
  const position = usePosition({isEnabled: isVisible && !location});

  useEffect(() => {
    if (
      isVisible &&
      isLocationExpired(selectReportDraft(store.getState()), Date.now())
    ) {
      dispatch(draftChanged({location: null}));
    }
  }, [dispatch, isVisible, store]);

  useEffect(() => {
    if (position.fix) {
      dispatch(draftFixReceived(position.fix));
    }
  }, [dispatch, position.fix]);

  // `position` stays `located` with its previous fix while it waits for the next.
  const pendingStatus =
    position.status === 'located' ? 'locating' : position.status;
  return {
    status: location ? 'located' : pendingStatus,
    location,
    retry: () => position.refresh(),
    ...usePinAddress(location?.pin),
  };
}
