import {LifeBuoy} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {MapMarker} from '../../components/map/MapMarker';
import {ZoneMap} from '../../components/map/ZoneMap';
import {useCityBounds} from '../../hooks/useZones';

/** The help centers over the whole city, so that gaps in coverage show. */
export function HelpCenterMap({centers}) {
  const {t} = useTranslation('helpCenters');
  const bounds = useCityBounds(centers);
  return (
    <ZoneMap label={t('mapLabel')} bounds={bounds}>
      {centers.map(({id, name, lat, lon}) => (
        <MapMarker key={id} lat={lat} lon={lon} label={name} icon={LifeBuoy} />
      ))}
    </ZoneMap>
  );
}
