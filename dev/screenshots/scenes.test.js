const fs = require('node:fs');
const path = require('node:path');
const {default: SCREENS} = require('../../src/routes/screens');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
// Frames that other sheets render, and that are never opened on their own.
const SHEET_FRAMES = ['BottomSheet', 'FormSheet', 'ScheduleSheet'];

const scenes = fs
  .readdirSync(SCENES_DIRECTORY)
  .flatMap(fileName => require(path.join(SCENES_DIRECTORY, fileName)));

const findMissingNames = (names, key) =>
  names.filter(name => !scenes.some(scene => scene[key] === name));

test('has a scene for every registered screen', () => {
  const screenNames = SCREENS.map(screen => screen.name);

  expect(findMissingNames(screenNames, 'screen')).toEqual([]);
});

test('has a scene for every sheet', () => {
  const sheetNames = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .map(filePath => path.basename(filePath, '.js'))
    .filter(name => /^[A-Z]\w*Sheet$/.test(name))
    .filter(name => !SHEET_FRAMES.includes(name));

  expect(findMissingNames(sheetNames, 'sheet')).toEqual([]);
});
