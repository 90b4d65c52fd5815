import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {buildPaths} from './buildPaths';

const runCommand = promisify(execFile);

function buildWithGo(directory, outputPath) {
  return runCommand('go', ['build', '-o', outputPath], {cwd: directory});
}

function buildWithVite(directory, outputDirectory) {
  return runCommand(
    'npx',
    ['vite', 'build', '--outDir', outputDirectory, '--emptyOutDir'],
    {cwd: directory},
  );
}

/** Builds both servers, the phone preview and the production dashboard. */
export default async function buildAll() {
  await Promise.all([
    buildWithGo('dev/server', buildPaths.server),
    buildWithGo('server/cmd/saaf', buildPaths.productionServer),
    buildWithVite('dev/preview', buildPaths.preview),
    buildWithVite('dashboard', buildPaths.dashboard),
  ]);
}
