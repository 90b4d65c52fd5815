import {useTranslation} from 'react-i18next';
import {
  DetailFallback,
  hasDetailData,
} from '../../components/reports/DetailFallback';
import {TaskView} from '../../components/tasks/TaskView';
import {useTask} from '../../hooks/useTasks';

/** The task `route.params.taskId`, with the steps to accept, start, complete or block it. */
export function TaskDetailScreen({route}) {
  const {t} = useTranslation('tasks');
  const {taskId} = route.params;
  const query = useTask(taskId);

  return hasDetailData(query) ? (
    <TaskView key={taskId} query={query} />
  ) : (
    <DetailFallback title={t('detailTitle')} query={query} />
  );
}
