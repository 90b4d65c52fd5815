import {skipToken} from '@reduxjs/toolkit/query';
import {useGetScheduleQuery} from '../store/scheduleApi';
import {useCurrentUser} from './useCurrentUser';

/** Queries the home area's schedule. The query is uninitialized while the user has no home area. */
export function useHomeSchedule() {
  return useGetScheduleQuery(useCurrentUser().homeAreaId ?? skipToken);
}
