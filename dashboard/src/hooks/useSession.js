import {createContext, use} from 'react';

/** Provided by the signed-in shell. */
export const SessionContext = createContext(null);

/**
 * Returns the signed-in user and the deployment's public settings.
 *
 * @returns {{
 *   user: import('@saaf/api-client').Schemas['User'],
 *   isAdmin: boolean,
 *   config: import('@saaf/api-client').Schemas['PublicConfig'],
 * }}
 */
export function useSession() {
  return use(SessionContext);
}
