import {skipToken} from '@reduxjs/toolkit/query/react';
import {useReverseGeocodeQuery} from '../store/reportsApi';

/** Returns the `address` of `pin` if it is known, and the `coverageError` if no zone covers it. */
export function usePinAddress(pin) {
  const {currentData, error, isFetching} = useReverseGeocodeQuery(
    pin ?? skipToken,
  );
  const isUncovered =
    Boolean(pin) && !isFetching && error?.code === 'outside_coverage';

  return {
    address: currentData?.address,
    coverageError: isUncovered ? error : undefined,
  };
}
