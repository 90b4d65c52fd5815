import {LifeBuoy, MessageSquareText} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useApiQuery} from '../../hooks/useApi';
import {toSinglePage} from '../../hooks/usePagedQuery';
import {HelpCenterForm} from './HelpCenterForm';
import {HelpCenterMap} from './HelpCenterMap';
import {TestSmsDialog} from './TestSmsDialog';

/** The centers that receive emergency alerts, beside a map of them. */
export function HelpCentersPage() {
  const {t} = useTranslation('helpCenters');
  const centers = useApiQuery('listHelpCenters');
  const [testedCenter, setTestedCenter] = useState(null);

  const columns = [
    {
      id: 'name',
      header: t('name'),
      renderCell: center => (
        <RecordName
          icon={LifeBuoy}
          detail={t('callDetail', {phone: center.phone})}>
          {center.name}
        </RecordName>
      ),
    },
    {
      id: 'smsNumber',
      header: t('smsNumber'),
      renderCell: center => center.smsNumber,
    },
  ];

  return (
    <RecordsPage
      namespace="helpCenters"
      icon={LifeBuoy}
      importKind="help_centers"
      pages={toSinglePage(centers)}
      columns={columns}
      Form={HelpCenterForm}
      deleteOperationId="deleteHelpCenter"
      aside={<HelpCenterMap centers={centers.data?.items ?? []} />}
      renderRowActions={center => (
        <IconButton
          icon={MessageSquareText}
          label={t('test.label', {name: center.name})}
          onClick={() => setTestedCenter(center)}
        />
      )}>
      {testedCenter && (
        <TestSmsDialog
          center={testedCenter}
          onClose={() => setTestedCenter(null)}
        />
      )}
    </RecordsPage>
  );
}
