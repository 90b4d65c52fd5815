import {useEffect, useState, useSyncExternalStore} from 'react';
import {AccountsCard} from './AccountsCard';
import {HandoffsCard, InboxCard, NotificationsCard} from './ActivityCards';
import {AppCard} from './AppCard';
import {PositionCard} from './PositionCard';
import {PermissionsCard, SystemCard} from './SettingsCards';

const heightsByWidth = {320: 640, 390: 844};

/** Returns the phone page's scripting interface, which each restart replaces. */
function usePhone() {
  const [phone, setPhone] = useState(null);
  useEffect(() => {
    function receiveMessage({data, origin, source}) {
      if (data === 'phone-ready' && origin === window.location.origin) {
        setPhone(source.phone);
      }
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);
  return phone;
}

function Panel({phone, width, onWidthChange}) {
  const state = useSyncExternalStore(phone.subscribe, phone.getState);
  const cardProps = {phone, state};
  return (
    <div className="columns">
      <div className="column">
        <AccountsCard phone={phone} />
        <InboxCard />
        <NotificationsCard {...cardProps} />
        <HandoffsCard state={state} />
      </div>
      <div className="column">
        <SystemCard {...cardProps} {...{width, onWidthChange}} />
        <PositionCard {...cardProps} />
        <PermissionsCard {...cardProps} />
        <AppCard phone={phone} />
      </div>
    </div>
  );
}

/** The phone frame beside its control panel. */
export function Preview() {
  const [width, setWidth] = useState(390);
  const phone = usePhone();
  return (
    <main>
      <iframe
        title="Phone"
        src={`phone.html${window.location.search}`}
        allow="autoplay"
        style={{width, height: heightsByWidth[width]}}
      />
      <div className="panel">
        <header>
          <h1>Saaf preview</h1>
          <p>
            The real app on a simulated phone. Open another tab for a second
            phone.
          </p>
        </header>
        {phone && (
          <Panel phone={phone} width={width} onWidthChange={setWidth} />
        )}
      </div>
    </main>
  );
}
