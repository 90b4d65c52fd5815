import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useServerNow} from '../../hooks/useServerNow';
import {useTaskActions} from '../../hooks/useTaskActions';
import {isTaskEnded} from '../../utils/tasks';
import {Column, Screen, StaleNotice} from '../base';
import {ProblemOverview} from '../reports/ProblemOverview';
import {CompletionFields} from './CompletionFields';
import {DueBadge, TaskStatusBadge} from './TaskBadges';
import {TaskFooter} from './TaskFooter';
import {TaskLocation} from './TaskLocation';
import {
  hasStepObstacle,
  StepObstacleNotices,
  TaskStatusNotices,
} from './TaskNotices';
import {TaskSteps} from './TaskSteps';

/** Task detail once the `query` of `useTask` has data. */
export function TaskView({query}) {
  const {t} = useTranslation('tasks');
  const {files} = useDevice();
  const task = query.currentData;
  const actions = useTaskActions(task);
  const nowMs = useServerNow();
  const isCompact = useIsCompact();
  const scrollRef = useRef(null);
  const isActive = !isTaskEnded(task) && task.availableActions.length > 0;
  const isStarted = task.status === 'started';
  const draftPhoto = isStarted ? actions.completionDraft?.photo : undefined;
  const afterPhotoUrl = draftPhoto
    ? files.getUri(draftPhoto)
    : task.afterPhotoUrl;
  const dueBadge = isActive && (
    <Column>
      <DueBadge dueAt={task.report.dueAt} nowMs={nowMs} />
    </Column>
  );
  const steps = isActive && (
    <TaskSteps status={task.status} hasAfterPhoto={Boolean(draftPhoto)} />
  );

  // Each step adds a photo or a status, both of which are at the top.
  useEffect(() => {
    scrollRef.current.scrollTo({y: 0});
  }, [task.status, draftPhoto]);

  return (
    <Screen
      title={t('detailTitleWithReference', {reference: task.report.reference})}
      headerRight={!isCompact && dueBadge}
      isPadded={false}
      footer={isActive && <TaskFooter task={task} actions={actions} />}
      scrollRef={scrollRef}
      onRefresh={query.refetch}>
      <ProblemOverview
        report={{
          ...task.report,
          beforePhotoUrl: task.beforePhotoUrl,
          afterPhotoUrl,
        }}
        badge={<TaskStatusBadge task={task} />}>
        {isCompact && dueBadge}
        <StaleNotice query={query} />
        <TaskStatusNotices task={task} />
        {isStarted && steps}
        {draftPhoto && <CompletionFields task={task} actions={actions} />}
        <TaskLocation report={task.report} />
        {!isStarted && steps}
        {isActive && hasStepObstacle(actions) && (
          <Column onLayout={() => scrollRef.current.scrollToEnd()}>
            <StepObstacleNotices actions={actions} />
          </Column>
        )}
      </ProblemOverview>
    </Screen>
  );
}
