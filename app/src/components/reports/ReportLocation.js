import {useTranslation} from 'react-i18next';
import {useLinks} from '../../hooks/useLinks';
import {getRegionAround} from '../../utils/mapRegion';
import {categoryIcons} from '../../utils/reports';
import {LocationCard} from '../map/LocationCard';
import {PinMap} from '../map/PinMap';

const mapMarginMeters = 120;

/** The pin and address of `report`, with Directions. Other props go to `PinMap`. */
export function ReportLocation({report, subtitle, ...mapProps}) {
  const {t} = useTranslation('reports');
  const {openDirections} = useLinks();

  return (
    <LocationCard
      title={report.address ?? t('locationSaved')}
      subtitle={subtitle}
      action={{
        label: t('actions.directions'),
        icon: 'navigation',
        onPress: () => openDirections(report),
      }}>
      <PinMap
        height={128}
        region={getRegionAround([report], mapMarginMeters)}
        pin={report}
        icon={categoryIcons[report.category]}
        {...mapProps}
      />
    </LocationCard>
  );
}
