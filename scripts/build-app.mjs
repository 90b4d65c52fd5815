// Builds the Android and iOS release bundles into build/app/<platform>/, compiles
// them with hermesc, and fails if one is too large or contains development code.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {relative, resolve} from 'node:path';
import {exitWithError} from './prerequisites.mjs';

const maxBytecodeBytes = 5_000_000;
const developmentPathPattern = /^(dev|e2e)\/|^app\/(.+\/)?__tests__\//;
const testLoginDomain = 'example.test';

const hermescPathsByOs = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = resolve(
  'node_modules/hermes-compiler/hermesc',
  hermescPathsByOs[process.platform],
);

function bundleJavaScript(platform, directory) {
  const bundlePath = resolve(directory, 'index.js');
  execFileSync(
    process.execPath,
    [
      resolve('node_modules/react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${resolve('app/index.js')}`,
      '--dev=false',
      // The native builds leave minification to hermesc too.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${directory}`,
    ],
    {cwd: 'app', stdio: ['ignore', 'ignore', 'inherit']},
  );
  return bundlePath;
}

function checkBundleContent(platform, bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source => relative('.', source));
  if (!sourcePaths.includes('app/index.js')) {
    exitWithError(`The ${platform} source map does not list app/index.js.`);
  }
  const developmentPaths = sourcePaths.filter(path =>
    developmentPathPattern.test(path),
  );
  if (developmentPaths.length > 0) {
    exitWithError(`The ${platform} bundle contains ${developmentPaths}.`);
  }
  if (readFileSync(bundlePath, 'utf8').includes(testLoginDomain)) {
    exitWithError(`The ${platform} bundle contains "${testLoginDomain}".`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

for (const platform of ['android', 'ios']) {
  const directory = resolve('build/app', platform);
  rmSync(directory, {recursive: true, force: true});
  mkdirSync(directory, {recursive: true});

  const bundlePath = bundleJavaScript(platform, directory);
  checkBundleContent(platform, bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  const {size} = statSync(bytecodePath);
  console.log(`${relative('.', bytecodePath)}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > maxBytecodeBytes) {
    exitWithError(`The ${platform} bundle exceeds ${maxBytecodeBytes} bytes.`);
  }
}
