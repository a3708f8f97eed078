const fs = require('node:fs');
const path = require('node:path');
const {SetupError} = require('../stack/SetupError');
const {OUTPUT_DIRECTORY} = require('../stack/settings');
const {VARIANTS, getVariantNames} = require('./variants');

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const SCREENSHOTS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

/** Splits a comma-separated option. Returns undefined when it is absent. */
function parseNames(optionName, value, knownNames) {
  const names = value?.split(',');
  const unknownName = names?.find(name => !knownNames.includes(name));
  if (unknownName) {
    throw new SetupError(
      `--${optionName} ${unknownName} is not one of: ${knownNames.join(', ')}`,
    );
  }
  return names;
}

function loadScenes(featureOption) {
  const features = fs
    .readdirSync(SCENES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.parse(fileName).name);
  return (parseNames('feature', featureOption, features) ?? features).flatMap(
    feature =>
      require(path.join(SCENES_DIRECTORY, feature)).map(scene => ({
        feature,
        ...scene,
      })),
  );
}

function describeShot(scene, variantName) {
  const label = `${scene.name}.${variantName}`;
  return {
    scene,
    variant: VARIANTS[variantName],
    label,
    filePath: path.join(SCREENSHOTS_DIRECTORY, scene.feature, `${label}.png`),
  };
}

/** Lists the shots that the options select. A shot is a scene in one variant. */
function selectShots(options) {
  const scenes = loadScenes(options.feature);
  const allNames = scenes.map(scene => scene.name);
  const sceneNames = parseNames('scene', options.scene, allNames) ?? allNames;
  const variantNames = parseNames(
    'variant',
    options.variant,
    Object.keys(VARIANTS),
  );
  return scenes
    .filter(scene => sceneNames.includes(scene.name))
    .flatMap(scene =>
      getVariantNames(scene)
        .filter(name => variantNames?.includes(name) ?? true)
        .map(name => describeShot(scene, name)),
    );
}

module.exports = {SCREENSHOTS_DIRECTORY, selectShots};
