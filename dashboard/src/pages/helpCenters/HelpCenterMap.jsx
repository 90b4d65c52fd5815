import {LifeBuoy} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {MapMarker} from '../../components/map/MapMarker';
import {ZoneMap} from '../../components/map/ZoneMap';
import {useZones} from '../../hooks/useZones';
import {getBounds} from '../../utils/geometry';

/** The help centers over the whole city, so that gaps in coverage show. */
export function HelpCenterMap({centers}) {
  const {t} = useTranslation('helpCenters');
  const zoneCorners = useZones().flatMap(({bounds}) => [
    bounds.slice(0, 2),
    bounds.slice(2),
  ]);
  const centerPositions = centers.map(({lat, lon}) => [lon, lat]);
  return (
    <ZoneMap
      label={t('mapLabel')}
      bounds={getBounds([...zoneCorners, ...centerPositions])}>
      {centers.map(({id, name, lat, lon}) => (
        <MapMarker key={id} lat={lat} lon={lon} label={name} icon={LifeBuoy} />
      ))}
    </ZoneMap>
  );
}
