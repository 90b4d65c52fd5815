import {useNavigation} from '@react-navigation/native';
import {useFormat} from '../../hooks/useFormat';
import {isTaskEnded} from '../../utils/tasks';
import {Text} from '../base';
import {ProblemRow} from '../reports/ProblemRow';
import {DueBadge, TaskStatusBadge} from './TaskBadges';

/** A row of `useTasks` that opens the task. */
export function TaskRow({task, nowMs}) {
  const {formatDistance} = useFormat();
  const navigation = useNavigation();

  return (
    <ProblemRow
      report={task.report}
      trailing={
        task.distanceMeters !== undefined && (
          <Text variant="label">{formatDistance(task.distanceMeters)}</Text>
        )
      }
      onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}>
      <TaskStatusBadge task={task} />
      {!isTaskEnded(task) && (
        <DueBadge dueAt={task.report.dueAt} nowMs={nowMs} />
      )}
    </ProblemRow>
  );
}
