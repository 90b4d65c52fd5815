import {resolve} from 'node:path';

/** Where globalSetup puts what the tests run. */
export const buildPaths = {
  server: resolve('build/e2e/saaf-dev'),
  productionServer: resolve('build/e2e/saaf'),
  preview: resolve('build/e2e/preview'),
  dashboard: resolve('build/e2e/dashboard'),
};
