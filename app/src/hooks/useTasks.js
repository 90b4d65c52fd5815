import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useGetTaskQuery, useListTasksQuery, workApi} from '../store/workApi';
import {selectNewestResult} from '../utils/selectNewestResult';
import {applyOutboxToTask, groupTasks} from '../utils/tasks';
import {useAppActive} from './useAppActive';
import {useDevice} from './useDevice';
import {useOutboxItems} from './useOutboxItems';
import {usePosition} from './usePosition';
import {useTaskMediaPrefetch} from './useTaskMediaPrefetch';

/** Returns the `assigned` and `open` tasks with their unsent updates applied, and their `query`. */
export function useTasks() {
  const {files} = useDevice();
  const outboxItems = useOutboxItems();
  const isFocused = useIsFocused();
  const position = usePosition({isEnabled: useAppActive() && isFocused});
  const origin = position.status === 'denied' ? null : position.lastFix;
  const query = useListTasksQuery({lat: origin?.lat, lon: origin?.lon});
  const serverTasks = query.currentData?.items;

  useTaskMediaPrefetch(serverTasks);
  const groups = useMemo(() => {
    const tasks = (serverTasks ?? []).map(task =>
      applyOutboxToTask(task, outboxItems, files),
    );
    return groupTasks(tasks, origin);
  }, [files, origin, outboxItems, serverTasks]);

  return {query, ...groups};
}

/** Returns the query of one task, with its unsent updates applied. It opens offline from the cached list. */
export function useTask(taskId) {
  const {files} = useDevice();
  const outboxItems = useOutboxItems();
  const list = workApi.endpoints.listTasks.useQueryState();
  const listedTask = list.currentData?.items.find(task => task.id === taskId);
  const query = selectNewestResult(
    useGetTaskQuery(taskId),
    listedTask,
    list.fulfilledTimeStamp,
  );

  return {
    ...query,
    currentData:
      query.currentData &&
      applyOutboxToTask(query.currentData, outboxItems, files),
  };
}
