import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  permissionChanged,
  selectPermissionStatus,
} from '../store/deviceStatusSlice';
import {useAppActive} from './useAppActive';
import {useDevice} from './useDevice';

/**
 * Tracks a permission, and checks it again when the user returns from the system settings.
 * `status` is undefined until the first check. `request` resolves to whether it is granted.
 * @param {import('../services/deviceServices').PermissionName} name
 */
export function usePermission(name) {
  const {permissions} = useDevice();
  const dispatch = useDispatch();
  const isAppActive = useAppActive();
  const status = useSelector(state => selectPermissionStatus(state, name));

  useEffect(() => {
    if (isAppActive) {
      permissions
        .getStatus(name)
        .then(currentStatus =>
          dispatch(permissionChanged({name, status: currentStatus})),
        );
    }
  }, [dispatch, isAppActive, name, permissions]);

  const request = useCallback(async () => {
    const newStatus = await permissions.request(name);
    dispatch(permissionChanged({name, status: newStatus}));
    return newStatus === 'granted';
  }, [dispatch, name, permissions]);

  return {
    status,
    isGranted: status === 'granted',
    isDenied: status === 'denied' || status === 'blocked',
    request,
    openSettings: () => permissions.openSettings(name),
  };
}
