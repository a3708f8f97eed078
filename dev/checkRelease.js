// Checks as much of the iOS and Android release builds as needs no SDK.
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');
const {exitWithError} = require('./stack/exit');
const {SetupError} = require('./stack/SetupError');
const {OUTPUT_DIRECTORY, PROJECT_ROOT} = require('./stack/settings');

const PLATFORMS = ['ios', 'android'];
const RELEASE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'release');
const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const REACT_NATIVE_PATH = path.join(MODULES_DIRECTORY, '.bin/react-native');
const HERMES_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const CODEGEN_PATH = path.join(
  MODULES_DIRECTORY,
  'react-native/scripts/generate-codegen-artifacts.js',
);
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|node_modules\/(react-dom|react-native-web))\/|\.test\.js$/;

/** Returns the command's standard output. A failure throws with its stderr. */
function runCommand(command, args) {
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new SetupError(`${command} ${args[0]} failed:\n${stderr}`);
  }
  return stdout;
}

function checkNone(description, names) {
  if (names.length > 0) {
    throw new SetupError(`${description}: ${names.join(', ')}`);
  }
}

function checkBundle(platform) {
  const bundlePath = path.join(RELEASE_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(REACT_NATIVE_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The Xcode and Gradle builds leave minification to Hermes too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  checkNone(
    `The ${platform} bundle holds development code`,
    sources
      .map(source => path.relative(PROJECT_ROOT, source))
      .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
  );

  // With a source map, debug information stays out of the bytecode, as in a release.
  const hermesFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(HERMES_PATH, [...hermesFlags, '-out', bytecodePath, bundlePath]);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

function hasNativeCode(packageName) {
  return fs.existsSync(path.join(MODULES_DIRECTORY, packageName, 'android'));
}

function checkAutolinking() {
  const config = JSON.parse(runCommand(REACT_NATIVE_PATH, ['config']));
  const requiredPackages = Object.keys(dependencies)
    .filter(hasNativeCode)
    // Without its configuration file, Firebase is unlinked on purpose.
    .filter(name => !name.startsWith('@react-native-firebase/'));
  for (const platform of PLATFORMS) {
    checkNone(
      `Not autolinked on ${platform}`,
      requiredPackages.filter(
        name => !config.dependencies[name]?.platforms[platform],
      ),
    );
    console.log(`${platform}: ${requiredPackages.length} packages autolink`);
  }
}

function checkCodegen(platform) {
  const outputDirectory = path.join(RELEASE_DIRECTORY, `codegen-${platform}`);
  runCommand(process.execPath, [
    CODEGEN_PATH,
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  console.log(`${platform}: codegen succeeds`);
}

try {
  fs.rmSync(RELEASE_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(RELEASE_DIRECTORY, {recursive: true});
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} catch (error) {
  exitWithError(error);
}
