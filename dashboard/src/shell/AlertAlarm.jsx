import {Siren, X} from 'lucide-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link, useMatch} from 'react-router';

import {IconButton} from '../components/Button';
import {useOpenAlerts} from '../hooks/useOpenAlerts';
import {useStoredValue} from '../hooks/useStoredValue';
import {playAlertSound} from '../services/alertSound';
import {storedAlertSound} from '../services/storedValues';
import styles from './AlertAlarm.module.css';

const soundIntervalMs = 30_000;

function useRepeatingSound(alertId) {
  const isMuted = useStoredValue(storedAlertSound) === 'off';
  useEffect(() => {
    if (!alertId || isMuted) {
      return undefined;
    }
    playAlertSound();
    const timer = setInterval(playAlertSound, soundIntervalMs);
    return () => clearInterval(timer);
  }, [alertId, isMuted]);
}

/**
 * On every page: sounds while an alert is unacknowledged, and shows a banner
 * for one that arrives while the user is away from the Alerts page.
 */
export function AlertAlarm() {
  const {t} = useTranslation('alerts');
  const alerts = useOpenAlerts().data?.items;
  const isOnAlertsPage = Boolean(useMatch('/alerts'));
  const [seenIds, setSeenIds] = useState(null);
  const markAllSeen = () => setSeenIds(alerts.map(alert => alert.id));
  const unseenAlert =
    seenIds && alerts.find(alert => !seenIds.includes(alert.id));
  useRepeatingSound(alerts?.[0]?.id);

  if (alerts && (!seenIds || (unseenAlert && isOnAlertsPage))) {
    markAllSeen();
  }

  return (
    unseenAlert && (
      <div role="alert" className={styles.banner}>
        <Siren size={22} />
        <div>
          <strong>{t('banner.message')}</strong>
          <p>{unseenAlert.address}</p>
        </div>
        <Link to="/alerts">{t('banner.action')}</Link>
        <IconButton icon={X} label={t('dismiss')} onClick={markAllSeen} />
      </div>
    )
  );
}
