// Checks what can be checked of the native projects without the platform SDKs:
// autolinking, a single copy of each native module, and code generation.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join, resolve} from 'node:path';
import {exitWithError} from './prerequisites.mjs';

const applicationId = 'app.saaf';
const platforms = ['android', 'ios'];

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function runReactNativeScript(path, args) {
  const script = resolve('node_modules/react-native', path);
  return execFileSync(process.execPath, [script, ...args], {
    cwd: 'app',
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listNativeModules() {
  return Object.keys(readJson('app/package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(join('node_modules', name)).some(file =>
        file.endsWith('.podspec'),
      ),
  );
}

function findAutolinkingProblems(moduleNames) {
  const {project, dependencies} = JSON.parse(
    runReactNativeScript('cli.js', ['config']),
  );
  const problems = platforms.flatMap(platform =>
    moduleNames
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}.`),
  );
  if (project.android?.applicationId !== applicationId || !project.ios) {
    problems.push(`The native projects of ${applicationId} were not detected.`);
  }
  return problems;
}

function findDuplicateProblems(moduleNames) {
  const installedPaths = Object.keys(readJson('package-lock.json').packages);
  return [...moduleNames, 'react', 'react-native'].flatMap(name =>
    installedPaths
      .filter(path => path.endsWith(`/node_modules/${name}`))
      .map(path => `${name} has a second copy at ${path}; run npm dedupe.`),
  );
}

function findCodegenProblems(moduleNames) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'saaf-codegen-'));
  try {
    return platforms.flatMap(platform => {
      const directory = join(outputDirectory, platform);
      runReactNativeScript('scripts/generate-codegen-artifacts.js', [
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${directory}`,
      ]);
      const generatedNames = readdirSync(directory, {recursive: true}).map(
        path => basename(path),
      );
      return moduleNames
        .map(name => readJson(`node_modules/${name}/package.json`))
        .map(({codegenConfig}) => codegenConfig)
        .filter(config => config && !config.includesGeneratedCode)
        .filter(({name}) => !generatedNames.some(file => file.startsWith(name)))
        .map(({name}) => `Codegen wrote nothing for ${name} on ${platform}.`);
    });
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

const moduleNames = listNativeModules();
const problems = [
  ...findAutolinkingProblems(moduleNames),
  ...findDuplicateProblems(moduleNames),
  ...findCodegenProblems(moduleNames),
];
if (problems.length > 0) {
  exitWithError(problems.join('\n'));
}
console.log(`${moduleNames.length} native modules link on Android and iOS.`);
