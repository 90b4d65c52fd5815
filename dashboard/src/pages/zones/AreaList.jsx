import {MapPinned} from 'lucide-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchInput} from '../../components/fields/SearchInput';
import {MapLayer} from '../../components/map/MapLayer';
import {ZoneMap} from '../../components/map/ZoneMap';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useRecordFilter} from '../../components/records/useRecordFilter';
import {ZoneFilter} from '../../components/records/ZoneFilter';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useZones} from '../../hooks/useZones';
import {useTheme} from '../../styles/theme';
import {createPointCollection} from '../../utils/geometry';
import {AreaForm} from './AreaForm';

function AreaMap({areas, zoneId}) {
  const {t} = useTranslation('zones');
  const {colors} = useTheme();
  const zone = useZones().find(({id}) => id === zoneId);
  const points = useMemo(() => createPointCollection(areas ?? []), [areas]);
  return (
    <ZoneMap
      label={t('map')}
      bounds={zone?.bounds}
      highlightedZoneIds={zone && [zone.id]}>
      <MapLayer
        id="listed-areas"
        data={points}
        layers={[
          {
            type: 'circle',
            paint: {'circle-radius': 4, 'circle-color': colors.accent},
          },
        ]}
      />
    </ZoneMap>
  );
}

/** The areas beside a map of their centers. */
export function AreaList({tabs}) {
  const {t} = useTranslation('areas');
  const {formatCoordinates} = useFormatters();
  const recordFilter = useRecordFilter(['search', 'zoneId']);
  const pages = usePagedQuery('listAreas', recordFilter.filter);

  const columns = [
    {
      id: 'name',
      header: t('name'),
      renderCell: area => (
        <RecordName detail={formatCoordinates(area)}>{area.name}</RecordName>
      ),
    },
    {id: 'zone', header: t('zone'), renderCell: area => area.zoneName},
  ];

  return (
    <RecordsPage
      namespace="areas"
      icon={MapPinned}
      importKind="areas"
      pages={pages}
      columns={columns}
      Form={AreaForm}
      deleteOperationId="deleteArea"
      recordFilter={recordFilter}
      toolbar={
        <>
          {tabs}
          <SearchInput
            label={t('search')}
            {...recordFilter.bindFilter('search')}
          />
          <ZoneFilter {...recordFilter.bindFilter('zoneId')} />
        </>
      }
      aside={
        <AreaMap
          areas={pages.query.data?.items}
          zoneId={recordFilter.filter.zoneId}
        />
      }
    />
  );
}
