import {useSelector} from 'react-redux';
import {selectIsOnline} from '../store/deviceStatusSlice';

/** Returns whether the phone has a connection. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}
