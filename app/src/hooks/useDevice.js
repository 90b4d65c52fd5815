import {createContext, useContext} from 'react';

export const DeviceContext = createContext(null);

/** @returns {import('../services/deviceServices').Device} */
export function useDevice() {
  return useContext(DeviceContext);
}
