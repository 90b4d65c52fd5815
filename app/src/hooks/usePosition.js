import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fixReceived, selectLastFix} from '../store/locationSlice';
import {useDevice} from './useDevice';
import {usePermission} from './usePermission';

function getStatus(permission, result) {
  if (permission.isDenied || result.errorCode === 'permission_denied') {
    return 'denied';
  }
  if (result.errorCode) {
    return 'unavailable';
  }
  return result.fix ? 'located' : 'locating';
}

/**
 * Requests one fix whenever it becomes enabled, with no location watch. `fix` comes from this
 * hook's latest request; `lastFix` is the last one that the app ever received, however old.
 * `refresh(options)` takes the options of `getFix`, and resolves to a new fix or to null.
 * @param {{isEnabled?: boolean, shouldPrompt?: boolean}} [options] `shouldPrompt` asks for an undetermined permission.
 * @returns {{status: 'locating' | 'located' | 'denied' | 'unavailable', fix: ?object, lastFix: ?object, refresh: Function}}
 */
export function usePosition({isEnabled = true, shouldPrompt = true} = {}) {
  const {location} = useDevice();
  const dispatch = useDispatch();
  const permission = usePermission('location');
  const lastFix = useSelector(selectLastFix);
  const [result, setResult] = useState({fix: null});
  const {status: permissionStatus, request: requestPermission} = permission;

  const refresh = useCallback(
    async options => {
      setResult(({fix}) => ({fix}));
      try {
        const fix = await location.getFix(options);
        dispatch(fixReceived(fix));
        setResult({fix});
        return fix;
      } catch (error) {
        setResult({fix: null, errorCode: error.code ?? 'failed'});
        return null;
      }
    },
    [dispatch, location],
  );

  useEffect(() => {
    if (!isEnabled || !permissionStatus) {
      return;
    }
    if (permissionStatus === 'undetermined' && shouldPrompt) {
      requestPermission();
    } else {
      refresh();
    }
  }, [isEnabled, permissionStatus, refresh, requestPermission, shouldPrompt]);

  return {
    status: getStatus(permission, result),
    fix: result.fix,
    lastFix,
    refresh,
  };
}
