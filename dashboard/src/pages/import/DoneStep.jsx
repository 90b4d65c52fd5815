import {CircleCheck} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Card, Stack} from '../../components/Layout';
import {importKinds} from './importKinds';

/** Reports the committed counts, and leads to the records or to the next kind. */
export function DoneStep({flow, onKindChange}) {
  const {t} = useTranslation('import');
  const kindNames = Object.keys(importKinds);
  const nextKind = kindNames[kindNames.indexOf(flow.kind) + 1];
  return (
    <div role="status">
      <Card>
        <EmptyState
          icon={CircleCheck}
          title={t('doneTitle')}
          description={t('doneSummary', flow.commit.data)}
          action={
            <Stack gap={8}>
              {nextKind && (
                <Button
                  variant="primary"
                  onClick={() => onKindChange(nextKind)}>
                  {t(`kinds.${nextKind}.title`)}
                </Button>
              )}
              <Button to={importKinds[flow.kind].pagePath}>
                {t('viewRecords')}
              </Button>
              <Button onClick={flow.restart}>{t('importAnotherFile')}</Button>
            </Stack>
          }
        />
      </Card>
    </div>
  );
}
