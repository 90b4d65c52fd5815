import {useTranslation} from 'react-i18next';

import {FormDialog} from '../../components/form/FormDialog';
import {FormField} from '../../components/form/FormField';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {useApiQuery} from '../../hooks/useApi';
import {areInOneZone} from './reportState';
import {anyWorker, getWorkerId, WorkerPicker} from './WorkerPicker';

function WorkerField({reportId}) {
  const {t} = useTranslation('complaints');
  const workers = useApiQuery('listAssignableWorkers', {path: {id: reportId}});
  return (
    <QueryResult query={workers}>
      {({items}) => (
        <FormField
          name="workerId"
          as={WorkerPicker}
          label={t('assign.label')}
          // The distance and the suggestion describe one report, not the batch.
          workers={items.map(
            ({distanceMeters, isSuggested, ...worker}) => worker,
          )}
        />
      )}
    </QueryResult>
  );
}

/** Chooses one assignee for several reports, and passes `{workerId}` to `onSubmit`. */
export function BulkAssignDialog({reports, onSubmit, onClose}) {
  const {t} = useTranslation('complaints');
  return (
    <FormDialog
      size="small"
      title={t('bulk.assignTitle', {count: reports.length})}
      defaultValues={{workerId: anyWorker}}
      submitLabel={t('action.assign')}
      onSubmit={({workerId}, idempotencyKey) =>
        onSubmit({workerId: getWorkerId(workerId)}, idempotencyKey)
      }
      onClose={onClose}>
      {areInOneZone(reports) ? (
        <WorkerField reportId={reports[0].id} />
      ) : (
        <Notice>{t('bulk.severalZones')}</Notice>
      )}
    </FormDialog>
  );
}
