import {useDispatch, useSelector} from 'react-redux';
import {selectDisplaySettings} from '../store/preferencesSlice';
import {changeProfile} from '../store/sessionThunks';

/** Returns `{language, highContrast, textSize}` and a function that changes some of them. */
export function useDisplaySettings() {
  const dispatch = useDispatch();

  return [
    useSelector(selectDisplaySettings),
    changes => dispatch(changeProfile(changes)),
  ];
}
