import {useSelector} from 'react-redux';
import {selectIsAppActive} from '../store/deviceStatusSlice';

/** Returns whether the app is in the foreground. */
export function useAppActive() {
  return useSelector(selectIsAppActive);
}
