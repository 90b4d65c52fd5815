import {useTranslation} from 'react-i18next';

import {MutedText, Row} from '../../../components/Layout';
import {ZoneMap} from '../../../components/map/ZoneMap';
import {useZoneOutlines} from '../../../hooks/useZones';
import {getPolygonBounds} from '../../../utils/geometry';
import {useAnalyticsFilter} from '../useAnalyticsFilter';
import styles from './Heatmap.module.css';
import {levelColors} from './heatmapGrid';
import {HeatmapLayer} from './HeatmapLayer';

/** The map of the filtered zones with `heatmap`, once loaded, and its legend. */
export function HeatmapView({heatmap, ...mapProps}) {
  const {t} = useTranslation('analytics');
  const {query} = useAnalyticsFilter();
  const selectedZones = useZoneOutlines().outlines.features.filter(zone =>
    query.zoneId.includes(zone.properties.id),
  );
  return (
    <>
      <ZoneMap
        label={t('heatmap.mapLabel')}
        bounds={getPolygonBounds(selectedZones.map(zone => zone.geometry))}
        {...mapProps}>
        {heatmap && <HeatmapLayer heatmap={heatmap} />}
      </ZoneMap>
      <Row isSpread>
        <Row>
          <MutedText isSmall>{t('heatmap.fewer')}</MutedText>
          {levelColors.map(color => (
            <span
              key={color}
              className={styles.swatch}
              style={{background: color}}
            />
          ))}
          <MutedText isSmall>{t('heatmap.more')}</MutedText>
        </Row>
        <MutedText isSmall>{t('heatmap.hint')}</MutedText>
      </Row>
    </>
  );
}
