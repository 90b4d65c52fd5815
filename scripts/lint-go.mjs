// Runs the pinned golangci-lint, which includes gofmt, on both Go modules.
import {execFileSync, spawnSync} from 'node:child_process';
import {resolve} from 'node:path';

const linterPath = execFileSync(
  'go',
  ['-C', 'server', 'tool', '-modfile=tools/go.mod', '-n', 'golangci-lint'],
  {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
).trim();

for (const cwd of ['server', 'dev/server']) {
  const {status} = spawnSync(
    linterPath,
    ['run', '--config', resolve('server/.golangci.yml')],
    {cwd, stdio: 'inherit'},
  );
  process.exitCode ||= status ?? 1;
}
