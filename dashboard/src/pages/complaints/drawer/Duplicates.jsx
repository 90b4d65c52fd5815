import {Merge} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Checkbox} from '../../../components/fields/Checkbox';
import {Stack} from '../../../components/Layout';
import {useApiQuery} from '../../../hooks/useApi';
import {toggleItem} from '../../../utils/collections';
import {MergeDialog} from '../MergeDialog';
import {ReportSummary} from '../ReportSummary';

/** Nearby reports of the same category, which can be merged into `report`. */
export function Duplicates({report}) {
  const {t} = useTranslation('complaints');
  const candidates =
    useApiQuery('listDuplicateReports', {path: {id: report.id}}).data?.items ??
    [];
  const [selectedIds, setSelectedIds] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const duplicates = candidates.filter(({id}) => selectedIds.includes(id));

  if (candidates.length === 0) {
    return null;
  }
  return (
    <Stack as="section" gap={8}>
      <h3>{t('merge.candidates')}</h3>
      {candidates.map(candidate => (
        <Checkbox
          key={candidate.id}
          label={<ReportSummary report={candidate} />}
          value={selectedIds.includes(candidate.id)}
          onChange={() => setSelectedIds(toggleItem(selectedIds, candidate.id))}
        />
      ))}
      <Button
        icon={Merge}
        disabled={duplicates.length === 0}
        onClick={() => setIsConfirming(true)}>
        {t('merge.intoThis')}
      </Button>
      {isConfirming && (
        <MergeDialog
          report={report}
          duplicates={duplicates}
          onMerged={() => setSelectedIds([])}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}
