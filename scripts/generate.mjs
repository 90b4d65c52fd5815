// Merges server/api/parts into openapi.yaml and generates the Go and JavaScript
// code from it. With --check, fails if any generated file was out of date.
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import deepmerge from 'deepmerge';
import openapiTypescript, {astToString} from 'openapi-typescript';
import YAML from 'yaml';

const partsDirectory = 'server/api/parts';
const rootPart = 'common.yaml';
const notice = `Generated from ${partsDirectory} by "npm run generate". Do not edit.`;
const outputPaths = {
  contract: 'server/api/openapi.yaml',
  goServer: 'server/api/api.gen.go',
  types: 'packages/api-client/src/types.gen.d.ts',
  tables: 'packages/api-client/src/contract.gen.js',
};
const constraintKeywords = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
];

function mergeParts() {
  const fileNames = new Set([rootPart, ...readdirSync(partsDirectory).sort()]);
  const parts = [...fileNames].map(fileName =>
    YAML.parse(readFileSync(`${partsDirectory}/${fileName}`, 'utf8')),
  );
  return deepmerge.all([...parts, {paths: {}}], {
    arrayMerge: (left, right) => [...new Set([...left, ...right])],
  });
}

/** Maps each value of `object` and omits the keys that map to undefined. */
function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, mapValue(value, key)])
      .filter(([, value]) => value !== undefined),
  );
}

function omitIfEmpty(object) {
  return Object.keys(object).length > 0 ? object : undefined;
}

function listOperations(paths) {
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, pathItem]) =>
      Object.entries(pathItem)
        .filter(([, operation]) => operation.operationId)
        .map(([method, {operationId}]) => [operationId, {method, path}]),
    ),
  );
}

function listConstraints(schemas) {
  const pickConstraints = property => {
    const schema = schemas[property.$ref?.split('/').pop()] ?? property;
    return omitIfEmpty(
      mapValues(schema, (value, keyword) =>
        constraintKeywords.includes(keyword) ? value : undefined,
      ),
    );
  };
  return mapValues(schemas, schema =>
    omitIfEmpty(mapValues(schema.properties ?? {}, pickConstraints)),
  );
}

function renderTables({paths, components: {schemas}}) {
  const renderExport = (name, description, value) =>
    `/** ${description} */\nexport const ${name} = ${JSON.stringify(value, null, 2)};\n`;
  return [
    `// ${notice}\n`,
    renderExport(
      'operations',
      'The method and path template of each operationId.',
      listOperations(paths),
    ),
    renderExport(
      'enums',
      'The values of each enum schema.',
      mapValues(schemas, schema => schema.enum),
    ),
    renderExport(
      'constraints',
      'The length and range limits of each schema property.',
      listConstraints(schemas),
    ),
  ].join('\n');
}

function readOutput(path) {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

const previousOutputs = mapValues(outputPaths, readOutput);

const contract = mergeParts();
writeFileSync(
  outputPaths.contract,
  `# ${notice}\n${YAML.stringify(contract, {aliasDuplicateObjects: false})}`,
);
writeFileSync(outputPaths.tables, renderTables(contract));
writeFileSync(
  outputPaths.types,
  `// ${notice}\n${astToString(await openapiTypescript(contract))}
export type Schemas = components["schemas"];\n`,
);
execFileSync('go', ['-C', 'server', 'generate', './api'], {stdio: 'inherit'});

const stalePaths = Object.entries(outputPaths)
  .filter(([name, path]) => readOutput(path) !== previousOutputs[name])
  .map(([, path]) => path);
if (process.argv.includes('--check') && stalePaths.length > 0) {
  console.error(`Generated files were out of date: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
