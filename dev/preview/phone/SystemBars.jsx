import {BatteryFull, Plane, Signal} from 'lucide-react';
import {useSyncExternalStore} from 'react';

/** The status bar and the home indicator. The time is fixed, so that screenshots are comparable. */
export function SystemBars({controls}) {
  const {isOnline} = useSyncExternalStore(
    controls.subscribe,
    controls.getState,
  );
  return (
    <div aria-hidden>
      <div className="statusBar">
        <time>9:41</time>
        {isOnline ? <Signal size={15} /> : <Plane size={15} />}
        <BatteryFull size={20} />
      </div>
      <div className="homeIndicator" />
    </div>
  );
}
