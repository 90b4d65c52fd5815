// Builds build/saaf, the production binary with the dashboard embedded.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {build} from 'vite';
import {exitWithError, requireGo} from './prerequisites.mjs';

const binaryPath = resolve('build/saaf');
const developmentMarkers = ['@example.test', 'saaf.app/server/dev'];

requireGo();
await build({
  root: 'dashboard',
  logLevel: 'warn',
  build: {
    outDir: resolve('server/internal/dashboard/build/dist'),
    emptyOutDir: true,
  },
});
execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/saaf'], {
  stdio: 'inherit',
});

const binary = readFileSync(binaryPath);
const foundMarker = developmentMarkers.find(marker => binary.includes(marker));
if (foundMarker) {
  exitWithError(`${binaryPath} contains development code: "${foundMarker}".`);
}
console.log(`Built ${binaryPath}`);
