import {useSelector} from 'react-redux';
import {selectUser} from '../store/sessionSlice';

/** @returns {import('@saaf/api-client').Schemas['User']} Never null on a signed-in screen. */
export function useCurrentUser() {
  return useSelector(selectUser);
}
