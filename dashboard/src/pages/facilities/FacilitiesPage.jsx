import {enums} from '@saaf/api-client';
import {QrCode, SprayCan, Toilet} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {CleaningTaskButton} from '../../components/CleaningTaskButton';
import {SearchInput} from '../../components/fields/SearchInput';
import {Select} from '../../components/fields/Select';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useRecordFilter} from '../../components/records/useRecordFilter';
import {ZoneFilter} from '../../components/records/ZoneFilter';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSession} from '../../hooks/useSession';
import {createOptions} from '../../utils/createOptions';
import {createFacilityColumns} from './facilityColumns';
import {FacilityForm} from './FacilityForm';
import {ManualStatusDialog} from './ManualStatusDialog';
import {QrSheetsDialog} from './QrSheetsDialog';

/** The facilities, with their cleanliness, cleaning tasks and QR codes. */
export function FacilitiesPage() {
  const {t} = useTranslation('facilities');
  const {isAdmin} = useSession();
  const recordFilter = useRecordFilter(['search', 'zoneId', 'type', 'status']);
  const {filter, bindFilter} = recordFilter;
  const pages = usePagedQuery('listFacilityRecords', filter);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const renderRowActions = facility => (
    <>
      {(facility.cleaningReportId ||
        facility.cleanlinessStatus === 'dirty') && (
        <CleaningTaskButton
          facilityId={facility.id}
          reportId={facility.cleaningReportId}
        />
      )}
      <IconButton
        icon={QrCode}
        label={t('qr.single', {name: facility.name})}
        onClick={() => setDialog({type: 'qr', facility})}
      />
      {isAdmin && (
        <IconButton
          icon={SprayCan}
          label={t('manualStatus.title', {name: facility.name})}
          onClick={() => setDialog({type: 'status', facility})}
        />
      )}
    </>
  );

  return (
    <RecordsPage
      namespace="facilities"
      icon={Toilet}
      importKind="facilities"
      pages={pages}
      columns={createFacilityColumns(t)}
      Form={FacilityForm}
      deleteOperationId="deleteFacility"
      recordFilter={recordFilter}
      renderRowActions={renderRowActions}
      actions={
        <Button
          icon={QrCode}
          disabled={!pages.query.data?.totalCount}
          onClick={() => setDialog({type: 'qr'})}>
          {t('qr.action')}
        </Button>
      }
      toolbar={
        <>
          <SearchInput label={t('search')} {...bindFilter('search')} />
          <ZoneFilter {...bindFilter('zoneId')} />
          <Select
            aria-label={t('type')}
            emptyLabel={t('anyType')}
            options={createOptions(t, 'facilityType', enums.FacilityType)}
            {...bindFilter('type')}
          />
          <Select
            aria-label={t('cleanlinessLabel')}
            emptyLabel={t('anyCleanliness')}
            options={createOptions(t, 'cleanliness', enums.CleanlinessStatus)}
            {...bindFilter('status')}
          />
        </>
      }>
      {dialog?.type === 'status' && (
        <ManualStatusDialog facility={dialog.facility} onClose={closeDialog} />
      )}
      {dialog?.type === 'qr' && (
        <QrSheetsDialog
          facility={dialog.facility}
          filter={filter}
          totalCount={pages.query.data?.totalCount}
          onClose={closeDialog}
        />
      )}
    </RecordsPage>
  );
}
