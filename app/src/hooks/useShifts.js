import {useListMyShiftsQuery} from '../store/workApi';
import {applyOutboxToShifts, findOpenShift} from '../utils/shifts';
import {useOutboxItems} from './useOutboxItems';
import {useServerNow} from './useServerNow';

/** Returns the worker's `shifts` with their unsent events applied, the `openShift`, and their `query`. */
export function useShifts() {
  const query = useListMyShiftsQuery();
  const nowMs = useServerNow();
  const shifts = applyOutboxToShifts(
    query.currentData?.items ?? [],
    useOutboxItems(),
    nowMs,
  );

  return {query, shifts, openShift: findOpenShift(shifts), nowMs};
}
