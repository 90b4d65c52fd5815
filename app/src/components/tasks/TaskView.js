import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {useDevice} from '../../hooks/useDevice';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {usePosition} from '../../hooks/usePosition';
import {useServerNow} from '../../hooks/useServerNow';
import {useTaskActions} from '../../hooks/useTaskActions';
import {getDistanceMeters} from '../../utils/geo';
import {getRegionAround} from '../../utils/mapRegion';
import {isTaskEnded, maxStartDistanceMeters} from '../../utils/tasks';
import {Column, Screen, StaleNotice} from '../base';
import {ProblemOverview} from '../reports/ProblemOverview';
import {ReportLocation} from '../reports/ReportLocation';
import {CompletionFields} from './CompletionFields';
import {DueBadge, TaskStatusBadge} from './TaskBadges';
import {TaskFooter} from './TaskFooter';
import {
  hasStepObstacle,
  StepObstacleNotices,
  TaskStatusNotices,
} from './TaskNotices';

const mapMarginMeters = 130;

/** Beyond this distance the map shows the task alone. */
const maxRouteMeters = 3000;

function TaskLocation({report}) {
  const {t} = useTranslation('tasks');
  const {formatDistance} = useFormat();
  const {colors} = useTheme();
  const position = usePosition({shouldPrompt: false});
  const lastFix = position.status === 'denied' ? null : position.lastFix;
  const distanceMeters = lastFix
    ? getDistanceMeters(lastFix, report)
    : Infinity;
  const route = distanceMeters <= maxRouteMeters ? [lastFix, report] : [report];

  return (
    <ReportLocation
      report={report}
      subtitle={
        lastFix && t('distance', {distance: formatDistance(distanceMeters)})
      }
      region={getRegionAround(route, mapMarginMeters)}
      circle={{
        lat: report.lat,
        lon: report.lon,
        radiusM: maxStartDistanceMeters,
      }}
      line={route.length > 1 ? {points: route, color: colors.info} : undefined}
      userPosition={lastFix ?? undefined}
    />
  );
}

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
  const draftPhoto =
    task.status === 'started' ? actions.completionDraft?.photo : undefined;
  const afterPhotoUrl = draftPhoto
    ? files.getUri(draftPhoto)
    : task.afterPhotoUrl;
  const dueBadge = isActive && (
    <Column>
      <DueBadge dueAt={task.report.dueAt} nowMs={nowMs} />
    </Column>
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
        {draftPhoto && <CompletionFields task={task} actions={actions} />}
        <TaskLocation report={task.report} />
        {isActive && hasStepObstacle(actions) && (
          <Column onLayout={() => scrollRef.current.scrollToEnd()}>
            <StepObstacleNotices actions={actions} />
          </Column>
        )}
      </ProblemOverview>
    </Screen>
  );
}
