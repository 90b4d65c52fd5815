import {useOutboxItems} from './useOutboxItems';

/** Returns whether the outbox will still send a rating of the facility `facilityId`. */
export function useHasWaitingRating(facilityId) {
  return useOutboxItems().some(
    ({kind, payload, error}) =>
      kind === 'rating' && payload.facilityId === facilityId && !error,
  );
}
