import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {useFormat} from '../../hooks/useFormat';
import {useLinks} from '../../hooks/useLinks';
import {usePosition} from '../../hooks/usePosition';
import {getDistanceMeters} from '../../utils/geo';
import {getRegionAround} from '../../utils/mapRegion';
import {categoryIcons} from '../../utils/reports';
import {maxStartDistanceMeters} from '../../utils/tasks';
import {LocationCard} from '../map/LocationCard';
import {PinMap} from '../map/PinMap';

const mapMarginMeters = 130;

/** Beyond this distance the map shows the task alone. */
const maxRouteMeters = 3000;

/** The map of a task's `report`, with the way from the worker and the radius in which it can be started. */
export function TaskLocation({report}) {
  const {t} = useTranslation('tasks');
  const {formatDistance} = useFormat();
  const {openDirections} = useLinks();
  const {colors} = useTheme();
  const position = usePosition({shouldPrompt: false});
  const lastFix = position.status === 'denied' ? null : position.lastFix;
  const distanceMeters = lastFix
    ? getDistanceMeters(lastFix, report)
    : Infinity;
  const route = distanceMeters <= maxRouteMeters ? [lastFix, report] : [report];

  return (
    <LocationCard
      title={report.address}
      subtitle={
        lastFix && t('distance', {distance: formatDistance(distanceMeters)})
      }
      action={{
        label: t('actions.directions'),
        icon: 'navigation',
        onPress: () => openDirections(report),
      }}>
      <PinMap
        height={128}
        pin={report}
        icon={categoryIcons[report.category]}
        region={getRegionAround(route, mapMarginMeters)}
        circle={{
          lat: report.lat,
          lon: report.lon,
          radiusM: maxStartDistanceMeters,
        }}
        line={
          route.length > 1 ? {points: route, color: colors.info} : undefined
        }
        userPosition={lastFix ?? undefined}
      />
    </LocationCard>
  );
}
