import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {DrawerBody, DrawerFooter} from '../../../components/Drawer';
import {Stack} from '../../../components/Layout';
import {QueryResult} from '../../../components/QueryResult';
import {Skeleton} from '../../../components/Skeleton';
import {useToast} from '../../../components/Toasts';
import {useApiMutation} from '../../../hooks/useApi';
import {anyWorker, WorkerPicker} from '../WorkerPicker';
import {Duplicates} from './Duplicates';
import {Evidence} from './Evidence';
import {ReportLocation} from './ReportLocation';
import {ReportNotices} from './ReportNotices';
import {ReportOverview} from './ReportOverview';
import {Timeline} from './Timeline';
import {useAssignment} from './useAssignment';

function AssignButton({assignment}) {
  const {t} = useTranslation('complaints');
  const {action, value, worker} = assignment;
  const getLabel = () => {
    if (worker?.displayName) {
      return t('assign.submit', {name: worker.displayName});
    }
    return value === anyWorker ? t('assign.submitAny') : t(`action.${action}`);
  };
  return (
    <Button
      variant="primary"
      size="large"
      disabled={!value}
      isPending={assignment.isPending}
      onClick={assignment.submit}>
      {getLabel()}
    </Button>
  );
}

function ClearReviewButton({report}) {
  const {t} = useTranslation('complaints');
  const toast = useToast();
  const request = useApiMutation('clearReportReview', {
    onSuccess: ({reference}) =>
      toast.showSuccess(t('review.cleared', {reference})),
    onError: toast.showError,
  });
  return (
    <Button
      variant="primary"
      size="large"
      isPending={request.isPending}
      onClick={() => request.mutate({path: {id: report.id}})}>
      {t('review.clear')}
    </Button>
  );
}

/** The drawer's content for one report, above the actions that the server offers. */
export function ReportPanel({report, onOpen, onReject}) {
  const {t} = useTranslation('complaints');
  const assignment = useAssignment(report);
  const canReject = report.availableActions.includes('reject');
  const canClearReview = report.availableActions.includes('clear_review');

  return (
    <>
      <DrawerBody>
        <Stack gap={16}>
          <ReportOverview report={report} />
          <ReportNotices report={report} onOpen={onOpen} />
          <Evidence report={report} />
          {assignment.action && (
            <QueryResult
              query={assignment.workers}
              skeleton={<Skeleton height={58} count={3} />}>
              {({items}) => (
                <WorkerPicker
                  label={t(
                    assignment.action === 'assign'
                      ? 'assign.label'
                      : 'assign.reassignLabel',
                  )}
                  workers={items}
                  currentWorkerId={assignment.currentWorkerId}
                  value={assignment.value}
                  onChange={assignment.choose}
                />
              )}
            </QueryResult>
          )}
          {report.availableActions.includes('merge') && (
            <Duplicates report={report} />
          )}
          <ReportLocation report={report} />
          <Timeline events={report.timeline} />
        </Stack>
      </DrawerBody>
      {(canReject || assignment.action || canClearReview) && (
        <DrawerFooter>
          {canReject && (
            <Button size="large" onClick={() => onReject(report)}>
              {t('action.reject')}
            </Button>
          )}
          {assignment.action && <AssignButton assignment={assignment} />}
          {canClearReview && <ClearReviewButton report={report} />}
        </DrawerFooter>
      )}
    </>
  );
}
