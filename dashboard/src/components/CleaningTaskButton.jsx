import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../hooks/useApi';
import {Button} from './Button';
import {useToast} from './Toasts';

/** Creates a facility's cleaning task in one click, then links to its report. */
export function CleaningTaskButton({facilityId, reportId}) {
  const {t} = useTranslation();
  const toast = useToast();
  const request = useApiMutation('createCleaningReport', {
    onSuccess: ({reference}) =>
      toast.showSuccess(t('cleaningTask.created', {reference})),
    onError: toast.showError,
  });
  const cleaningReportId = reportId ?? request.data?.id;

  return cleaningReportId ? (
    <Button variant="muted" to={`/complaints?report=${cleaningReportId}`}>
      {t('cleaningTask.open')}
    </Button>
  ) : (
    <Button
      variant="text"
      isPending={request.isPending}
      onClick={() => request.mutate({path: {id: facilityId}})}>
      {t('cleaningTask.create')}
    </Button>
  );
}
