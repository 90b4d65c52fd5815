import {FileText, Mic} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Photo} from '../../components/media/Photo';
import styles from './Complaints.module.css';

/** A report's thumbnail, category, reference and address, on two lines. */
export function ReportSummary({report}) {
  const {t} = useTranslation('complaints');
  const PlaceholderIcon = report.voiceUrl ? Mic : FileText;
  return (
    <span className={styles.summary}>
      <span className={styles.thumbnail}>
        {report.thumbnailUrl ? (
          <Photo url={report.thumbnailUrl} alt="" />
        ) : (
          <PlaceholderIcon size={20} />
        )}
      </span>
      <span className={styles.summaryLines}>
        <span className={styles.category}>
          {t(`category.${report.category}`)}{' '}
          {report.affectedCount > 0 && (
            <small>{t('affected', {count: report.affectedCount})}</small>
          )}
        </span>{' '}
        <small title={report.address}>
          <span className={styles.reference}>{report.reference} · </span>
          {report.address}
        </small>
      </span>
    </span>
  );
}
