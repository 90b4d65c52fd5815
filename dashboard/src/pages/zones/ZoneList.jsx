import {LandPlot, Zap} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {SearchInput} from '../../components/fields/SearchInput';
import {MutedText} from '../../components/Layout';
import {ZoneMap} from '../../components/map/ZoneMap';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useRecordFilter} from '../../components/records/useRecordFilter';
import {useApiQuery} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import {toSinglePage} from '../../hooks/usePagedQuery';
import {includesText} from '../../utils/includesText';
import {ZoneForm} from './ZoneForm';

const squareMetersPerSquareKilometer = 1e6;

/** The zones beside a map that highlights the row under the pointer or the focus. */
export function ZoneList({tabs}) {
  const {t} = useTranslation('zones');
  const {formatNumber} = useFormatters();
  const recordFilter = useRecordFilter(['search']);
  const {search = ''} = recordFilter.filter;
  const [highlightedId, setHighlightedId] = useState('');
  const zones = useApiQuery(
    'listZones',
    {},
    {
      select: ({items}) => ({
        items: items.filter(zone => includesText(zone.name, search)),
      }),
    },
  );

  const formatSize = ({areaSquareMeters}) =>
    t('size', {
      squareKilometers: formatNumber(
        areaSquareMeters / squareMetersPerSquareKilometer,
        2,
      ),
    });

  const columns = [
    {
      id: 'name',
      header: t('zone'),
      getSortValue: zone => zone.name,
      renderCell: zone => (
        <RecordName detail={formatSize(zone)}>{zone.name}</RecordName>
      ),
    },
    {
      id: 'slaHours',
      header: t('serviceLevel'),
      getSortValue: zone => zone.slaHours,
      renderCell: zone => t('units.hours', {hours: zone.slaHours}),
    },
    {
      id: 'assignment',
      header: t('assignment'),
      renderCell: zone =>
        zone.autoAssign ? (
          <Badge tone="success" icon={Zap}>
            {t('automatic')}
          </Badge>
        ) : (
          <MutedText>{t('manual')}</MutedText>
        ),
    },
  ];

  return (
    <RecordsPage
      namespace="zones"
      icon={LandPlot}
      importKind="zones"
      pages={toSinglePage(zones)}
      columns={columns}
      Form={ZoneForm}
      deleteOperationId="deleteZone"
      recordFilter={recordFilter}
      toolbar={
        <>
          {tabs}
          <SearchInput
            label={t('search')}
            {...recordFilter.bindFilter('search')}
          />
        </>
      }
      getRowProps={({id}) => ({
        onPointerEnter: () => setHighlightedId(id),
        onFocus: () => setHighlightedId(id),
      })}
      aside={<ZoneMap label={t('map')} highlightedZoneIds={[highlightedId]} />}
    />
  );
}
