const path = require('node:path');
const {PROJECT_ROOT} = require('../stack/settings');
const {writeSheet} = require('./contactSheets');
const {selectShots} = require('./selectShots');

const IMAGE_PATH = path.join(PROJECT_ROOT, 'docs/images/screens.png');
const SCENE_NAMES = ['jobs', 'job', 'calendar', 'reports'];

const selectReadmeShots = () =>
  SCENE_NAMES.flatMap(scene => selectShots({scene, variant: 'phone'}));

async function writeReadmeImage(browser, shots) {
  const unlabeledShots = shots.map(shot => ({...shot, label: undefined}));
  await writeSheet(browser, unlabeledShots, IMAGE_PATH);
  console.log(IMAGE_PATH);
}

module.exports = {selectReadmeShots, writeReadmeImage};
