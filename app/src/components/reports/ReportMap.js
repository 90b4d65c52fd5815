import {useDevice} from '../../hooks/useDevice';
import {getRegionAround} from '../../utils/mapRegion';
import {categoryIcons} from '../../utils/reports';
import {Card} from '../base';
import {PinMap} from '../map/PinMap';

const mapMarginMeters = 120;

/** The pin of `report` on a still map. Renders nothing on a device without a map. */
export function ReportMap({report}) {
  const {map} = useDevice();

  return map.isAvailable ? (
    <Card padding="none">
      <PinMap
        height={128}
        region={getRegionAround([report], mapMarginMeters)}
        pin={report}
        icon={categoryIcons[report.category]}
      />
    </Card>
  ) : null;
}
