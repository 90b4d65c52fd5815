import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {buildPaths} from './buildPaths';

const runCommand = promisify(execFile);

function buildWithVite(directory, outputDirectory) {
  return runCommand(
    'npx',
    ['vite', 'build', '--outDir', outputDirectory, '--emptyOutDir'],
    {cwd: directory},
  );
}

/** Builds the dev server, the phone preview and the production dashboard. */
export default async function buildAll() {
  await Promise.all([
    runCommand('go', ['-C', 'dev/server', 'build', '-o', buildPaths.server]),
    buildWithVite('dev/preview', buildPaths.preview),
    buildWithVite('dashboard', buildPaths.dashboard),
  ]);
}
