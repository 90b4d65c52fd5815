import {createContext, use} from 'react';

/** Provided by the signed-in shell. */
export const FormattersContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/createFormatters').createFormatters>} */
export function useFormatters() {
  return use(FormattersContext);
}
