// Joins the API's source files into openapi.yaml, then generates the Go server
// interface and the app's types from it.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const YAML = require('yaml');

const projectDirectory = path.join(__dirname, '..');
const apiDirectory = path.join(projectDirectory, 'server/api');
const HEADER =
  '# Generated from base.yaml and resources/ by `npm run generate`. Do not edit.\n';

const readYaml = fileName =>
  YAML.parse(fs.readFileSync(path.join(apiDirectory, fileName), 'utf8'));

const addEntries = (target, entries, fileName) => {
  for (const [name, value] of Object.entries(entries)) {
    if (name in target) {
      throw new Error(`${fileName} defines ${name} a second time`);
    }
    target[name] = value;
  }
};

const listOperations = paths =>
  Object.values(paths)
    .flatMap(Object.values)
    .filter(operation => operation.operationId);

// The router gives these answers for every operation.
const addCommonResponses = ({responses}) => {
  if (responses[201]) {
    responses[204] = {
      description: 'A replay whose record has been deleted since',
    };
  }
  responses.default = {$ref: '#/components/responses/Problem'};
};

const joinSpecification = () => {
  const specification = readYaml('base.yaml');
  const fileNames = fs.readdirSync(path.join(apiDirectory, 'resources')).sort();
  for (const fileName of fileNames) {
    const {paths = {}, components = {}} = readYaml(`resources/${fileName}`);
    for (const operation of listOperations(paths)) {
      operation.tags = [path.parse(fileName).name];
    }
    addEntries(specification.paths, paths, fileName);
    for (const [section, entries] of Object.entries(components)) {
      addEntries(specification.components[section], entries, fileName);
    }
  }
  listOperations(specification.paths).forEach(addCommonResponses);
  return specification;
};

const runCommand = commandLine => {
  const [command, ...args] = commandLine.split(' ');
  execFileSync(command, args, {cwd: projectDirectory, stdio: 'inherit'});
};

fs.writeFileSync(
  path.join(apiDirectory, 'openapi.yaml'),
  HEADER + YAML.stringify(joinSpecification(), {singleQuote: true}),
);
runCommand(
  'go -C server tool -modfile=tools.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml',
);
runCommand(
  'npx openapi-typescript server/api/openapi.yaml --output src/services/apiTypes.d.ts',
);
