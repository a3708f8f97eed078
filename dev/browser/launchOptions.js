const fs = require('node:fs');
const path = require('node:path');
const {SetupError} = require('../stack/SetupError');

// The headless shell is fastest: the full browser renders its own toolbar for every context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        process.env.PATH.split(path.delimiter).map(directory =>
          path.join(directory, name),
        ),
      );
  const executablePath = candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--font-render-hinting=none'],
  };
}

module.exports = {getLaunchOptions};
