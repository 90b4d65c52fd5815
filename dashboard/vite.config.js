import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/dashboard/',
  plugins: [react()],
  worker: {format: 'es'},
  build: {
    // The Content-Security-Policy allows no data: fonts.
    assetsInlineLimit: 0,
    // MapLibre and the PDF renderer are single modules, loaded on demand.
    chunkSizeWarningLimit: 1600,
  },
});
