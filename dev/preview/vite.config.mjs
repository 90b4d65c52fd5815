import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc} from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries such as react-native-svg publish their own web implementations.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

/** React Native source keeps JSX in `.js` files, which Vite parses as plain JavaScript. */
function createJsxPlugin() {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: {id: {include: /\.js$/, exclude: /node_modules/}},
      handler: (code, id) =>
        transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
    },
  };
}

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.data/vite/preview'),
  plugins: [createJsxPlugin(), react()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}, resolve: {extensions}},
  },
  server: {host: '127.0.0.1', port: 5174, strictPort: true},
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('phone.html')],
      moduleTypes: {'.js': 'jsx'},
    },
  },
}));
