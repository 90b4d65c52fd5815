import {useState} from 'react';
import {usePermission} from './usePermission';
import {usePosition} from './usePosition';

/**
 * Takes a fix for an event that needs one, asking for the permission first.
 * `requestFix(options)` takes the options of `getFix` and resolves to the fix or
 * to `null`. `failure` is then `denied` or `unavailable`.
 */
export function useFixRequest() {
  const permission = usePermission('location');
  const {refresh} = usePosition({isEnabled: false});
  const [hasFailed, setHasFailed] = useState(false);

  async function requestFix(options) {
    setHasFailed(false);
    const fix = (await permission.request()) ? await refresh(options) : null;
    setHasFailed(!fix);
    return fix;
  }

  const failure = permission.isDenied ? 'denied' : 'unavailable';
  return {requestFix, failure: hasFailed ? failure : null};
}
