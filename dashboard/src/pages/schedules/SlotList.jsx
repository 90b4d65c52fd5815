import {CalendarDays} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {SearchInput} from '../../components/fields/SearchInput';
import {MutedText} from '../../components/Layout';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useRecordFilter} from '../../components/records/useRecordFilter';
import {ZoneFilter} from '../../components/records/ZoneFilter';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {AreaCalendarDialog} from './AreaCalendarDialog';
import {SlotForm} from './SlotForm';
import {useSlotFormatters} from './useSlotFormatters';
import {WasteBadge} from './WasteBadge';

function useSlotColumns() {
  const {t} = useTranslation('schedules');
  const {formatRecurrence, formatTimeOfDay, formatValidity} =
    useSlotFormatters();
  return [
    {
      id: 'area',
      header: t('area.label'),
      renderCell: slot => (
        <RecordName detail={slot.zoneName}>{slot.areaName}</RecordName>
      ),
    },
    {id: 'recurrence', header: t('day'), renderCell: formatRecurrence},
    {
      id: 'startTime',
      header: t('startTime'),
      renderCell: slot => formatTimeOfDay(slot.startTime),
    },
    {
      id: 'wasteType',
      header: t('wasteType'),
      renderCell: slot => <WasteBadge wasteType={slot.wasteType} />,
    },
    {
      id: 'validity',
      header: t('validity.label'),
      isSecondary: true,
      renderCell: slot => <MutedText>{formatValidity(slot)}</MutedText>,
    },
  ];
}

/** The collection slots of every area. */
export function SlotList({tabs}) {
  const {t} = useTranslation('schedules');
  const {formatRecurrence, formatTimeOfDay} = useSlotFormatters();
  const recordFilter = useRecordFilter(['search', 'zoneId']);
  const pages = usePagedQuery('listCollectionSlots', recordFilter.filter);
  const columns = useSlotColumns();
  const [previewedSlot, setPreviewedSlot] = useState(null);

  const getSlotName = slot =>
    t('slotName', {
      area: slot.areaName,
      recurrence: formatRecurrence(slot),
      time: formatTimeOfDay(slot.startTime),
    });

  return (
    <RecordsPage
      namespace="schedules"
      icon={CalendarDays}
      importKind="schedules"
      pages={pages}
      columns={columns}
      Form={SlotForm}
      getName={getSlotName}
      deleteOperationId="deleteCollectionSlot"
      recordFilter={recordFilter}
      toolbar={
        <>
          {tabs}
          <SearchInput
            label={t('area.search')}
            {...recordFilter.bindFilter('search')}
          />
          <ZoneFilter {...recordFilter.bindFilter('zoneId')} />
        </>
      }
      renderRowActions={slot => (
        <IconButton
          icon={CalendarDays}
          label={t('calendar.title', {area: slot.areaName})}
          onClick={() => setPreviewedSlot(slot)}
        />
      )}>
      {previewedSlot && (
        <AreaCalendarDialog
          areaId={previewedSlot.areaId}
          areaName={previewedSlot.areaName}
          onClose={() => setPreviewedSlot(null)}
        />
      )}
    </RecordsPage>
  );
}
