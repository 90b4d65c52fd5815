import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Stack} from '../../components/Layout';
import {StatusBadge} from '../../components/StatusBadge';
import {translateError} from '../../services/errorMessages';
import styles from './Complaints.module.css';
import {ReportSummary} from './ReportSummary';

/** The result of a bulk action for each report, failures first. */
export function BulkResultDialog({results, successStatus, onClose}) {
  const {t} = useTranslation('complaints');
  const failures = results.filter(result => !result.isSuccess);
  const successes = results.filter(result => result.isSuccess);

  return (
    <Dialog
      title={t('bulk.resultTitle', {
        successCount: successes.length,
        totalCount: results.length,
      })}
      description={failures.length > 0 ? t('bulk.failuresRemain') : undefined}
      onClose={onClose}
      footer={
        <Button variant="primary" onClick={onClose}>
          {t('done')}
        </Button>
      }>
      <Stack as="ul" gap={12}>
        {[...failures, ...successes].map(result => (
          <li key={result.reportId} className={styles.result}>
            <ReportSummary report={result.report} />
            {result.isSuccess ? (
              <StatusBadge status={successStatus} />
            ) : (
              <span className={styles.failure}>
                {translateError(t, result)}
              </span>
            )}
          </li>
        ))}
      </Stack>
    </Dialog>
  );
}
