import {Siren} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {MapMarker} from '../../components/map/MapMarker';
import {ZoneMap} from '../../components/map/ZoneMap';
import {useCityBounds} from '../../hooks/useZones';
import {getPointBounds} from '../../utils/geometry';

/** The alerts over the whole city, or close around `selectedAlert`. */
export function AlertMap({alerts, selectedAlert}) {
  const {t} = useTranslation('alerts');
  const locatedAlerts = alerts.filter(alert => alert.lat !== undefined);
  const overviewBounds = useCityBounds(locatedAlerts);
  return (
    <ZoneMap
      label={t('map')}
      bounds={selectedAlert ? getPointBounds([selectedAlert]) : overviewBounds}
      maxFitZoom={14}>
      {locatedAlerts.map(alert => (
        <MapMarker
          key={alert.id}
          lat={alert.lat}
          lon={alert.lon}
          label={alert.callerName || t('unnamedCaller')}
          icon={Siren}
          tone={alert.acknowledgedAt ? 'muted' : 'danger'}
        />
      ))}
    </ZoneMap>
  );
}
