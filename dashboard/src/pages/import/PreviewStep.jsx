import {enums} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Row, Stack} from '../../components/Layout';
import {ErrorNotice, Notice} from '../../components/Notice';
import {useApiQuery} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import styles from './Import.module.css';
import {importKinds} from './importKinds';
import {OutcomeBadge} from './OutcomeBadge';
import {PreviewMap} from './PreviewMap';
import {PreviewTables} from './PreviewTables';
import {ProgressBar} from './ProgressBar';

const progressPollMs = 500;

function CommitProgress({importId}) {
  const {t} = useTranslation('import');
  const {data} = useApiQuery(
    'getImportProgress',
    {path: {id: importId}},
    {refetchInterval: progressPollMs, gcTime: 0},
  );
  return (
    <ProgressBar label={t('importing')} fraction={(data?.percent ?? 0) / 100} />
  );
}

function OutcomeCounts({counts}) {
  const {formatNumber} = useFormatters();
  return (
    <dl className={styles.counts}>
      {enums.ImportOutcome.map(outcome => (
        <div key={outcome}>
          <dt>
            <OutcomeBadge outcome={outcome} />
          </dt>
          <dd>{formatNumber(counts[`${outcome}Count`])}</dd>
        </div>
      ))}
    </dl>
  );
}

/** Shows what a commit would do, and starts it. */
export function PreviewStep({flow}) {
  const {t} = useTranslation('import');
  const {kind, upload, commit} = flow;
  const preview = flow.preview.data;
  const count = preview.counts.createdCount + preview.counts.updatedCount;
  return (
    <>
      <OutcomeCounts counts={preview.counts} />
      {count === 0 && <Notice tone="danger">{t('nothingToImport')}</Notice>}
      <div className={styles.preview}>
        {importKinds[kind].hasMap && (
          <Stack>
            <PreviewMap rows={preview.rows} hasPolygons={kind === 'zones'} />
          </Stack>
        )}
        <Stack gap={8}>
          <PreviewTables preview={preview} fields={upload.data.fields} />
        </Stack>
      </div>
      <ErrorNotice error={commit.error} />
      {commit.isPending ? (
        <CommitProgress importId={upload.data.id} />
      ) : (
        <Row isSpread>
          <Button onClick={flow.returnToColumns}>{t('backToColumns')}</Button>
          {count > 0 && (
            <Button variant="primary" onClick={() => commit.mutate()}>
              {t('commit', {count})}
            </Button>
          )}
        </Row>
      )}
    </>
  );
}
