import {Check, Download, FileSpreadsheet, FileText} from 'lucide-react';

import {Button} from '../../../components/Button';
import {Card, MutedText, Stack} from '../../../components/Layout';
import {Page} from '../../../components/Page';
import {QueryResult} from '../../../components/QueryResult';
import {ReportFilterBar} from '../../../components/ReportFilterBar';
import {useApiQuery} from '../../../hooks/useApi';
import analyticsStyles from '../Analytics.module.css';
import {listHeadlineFigures} from '../describeSummary';
import {Figures} from '../Figures';
import {NoReports} from '../NoReports';
import {filterFields, useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import {ZoneTable} from '../ZoneTable';
import {describePeriod} from './describePeriod';
import styles from './Reports.module.css';
import {useExports} from './useExports';

function ExportCard({format, icon: Icon, download, buttonVariant}) {
  const {t} = useAnalyticsText();
  const translate = (key, options) => t(`exports.${format}.${key}`, options);
  return (
    <Card>
      <div className={styles.heading}>
        <span className={styles.icon}>
          <Icon size={26} strokeWidth={1.75} />
        </span>
        <div>
          <h2>{translate('title')}</h2>
          <MutedText as="p">{translate('description')}</MutedText>
        </div>
      </div>
      <ul className={styles.contents}>
        {['first', 'second', 'third'].map(key => (
          <li key={key}>
            <Check size={16} />
            {translate(`contents.${key}`)}
          </li>
        ))}
      </ul>
      <Button
        variant={buttonVariant}
        icon={Download}
        className={styles.download}
        isPending={download.isPending}
        onClick={() => download.mutate()}>
        {translate(download.isPending ? 'pending' : 'action')}
      </Button>
    </Card>
  );
}

/** Downloads the filtered reports as a PDF or a CSV, and previews their figures. */
export function ReportsPage() {
  const text = useAnalyticsText();

  const {reportFilter, query} = useAnalyticsFilter();
  const metrics = useApiQuery('getReportMetrics', {query});
  const {csv, pdf} = useExports(query);
  return (
    <Page
      badge={<MutedText>{describePeriod(query, text)}</MutedText>}
      actions={
        <ReportFilterBar reportFilter={reportFilter} fields={filterFields} />
      }>
      <Stack>
        <div className={analyticsStyles.cards}>
          <ExportCard
            format="pdf"
            icon={FileText}
            download={pdf}
            buttonVariant="primary"
          />
          <ExportCard format="csv" icon={FileSpreadsheet} download={csv} />
        </div>
        <QueryResult query={metrics}>
          {data =>
            data.summary.reportCount === 0 ? (
              <Card>
                <NoReports />
              </Card>
            ) : (
              <>
                <Figures figures={listHeadlineFigures(data, text)} />
                <ZoneTable zones={data.zones} />
              </>
            )
          }
        </QueryResult>
      </Stack>
    </Page>
  );
}
