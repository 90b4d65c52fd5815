import {resolve} from 'node:path';
import {mergeConfig} from 'vite';

import productConfig from '../../dashboard/vite.config.js';

export default mergeConfig(productConfig, {
  root: import.meta.dirname,
  publicDir: resolve(productConfig.root, 'public'),
  cacheDir: resolve(import.meta.dirname, '../../build/vite-cache/dashboard'),
  server: {port: 5173, strictPort: true},
  build: {emptyOutDir: true},
});
