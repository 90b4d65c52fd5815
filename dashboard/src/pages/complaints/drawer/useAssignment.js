import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '../../../components/Toasts';
import {useApiMutation, useApiQuery} from '../../../hooks/useApi';
import {getAssignAction, getCurrentTask} from '../reportState';
import {anyWorker, getWorkerId} from '../WorkerPicker';

/**
 * The state of assigning `report`: its candidates, the chosen one and the
 * request. A first assignment starts on the suggested worker; a reassignment
 * starts with no choice, so that a second click cannot undo the first.
 */
export function useAssignment(report) {
  const {t} = useTranslation('complaints');
  const toast = useToast();
  const action = getAssignAction(report);
  const path = {id: report.id};
  const workers = useApiQuery(
    'listAssignableWorkers',
    {path},
    {enabled: Boolean(action)},
  );
  const [choice, setChoice] = useState(null);
  const request = useApiMutation('assignReport', {
    onSuccess: ({reference}) =>
      toast.showSuccess(t('assign.success', {reference})),
    onError: toast.showError,
  });

  const candidates = workers.data?.items;
  const defaultChoice =
    action === 'assign' && candidates
      ? (candidates.find(worker => worker.isSuggested)?.id ?? anyWorker)
      : null;
  const value = choice ?? defaultChoice;

  return {
    action,
    workers,
    value,
    worker: candidates?.find(worker => worker.id === value),
    currentWorkerId: getCurrentTask(report)?.workerId,
    isPending: request.isPending,
    choose: setChoice,
    submit: () =>
      request.mutate(
        {path, body: {workerId: getWorkerId(value)}},
        {onSuccess: () => setChoice(null)},
      ),
  };
}
