const fs = require('node:fs');
const path = require('node:path');
const {SCREENSHOTS_DIRECTORY} = require('./selectShots');

const SHEET_WIDTH = 2100;
const GAP = 24;
const SHEET_STYLE = `body {display: flex; align-items: start; gap: ${GAP}px; width: max-content;
  margin: 0; padding: ${GAP}px; background: #dce2eb; font: 15px sans-serif}
  figure {margin: 0} img {display: block; margin-top: 8px; border-radius: 24px}`;

const getWidth = shots =>
  shots.reduce((sum, shot) => sum + shot.variant.viewport.width + GAP, GAP);

/** Puts each shot on the first sheet that has room for it. */
function groupIntoSheets(shots) {
  const sheets = [];
  for (const shot of shots) {
    const sheet = sheets.find(
      sheetShots => getWidth([...sheetShots, shot]) <= SHEET_WIDTH,
    );
    if (sheet) {
      sheet.push(shot);
    } else {
      sheets.push([shot]);
    }
  }
  return sheets;
}

function renderFigure({label, filePath, variant}) {
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`;
  return `<figure>${label}<img src="${source}" width="${variant.viewport.width}"></figure>`;
}

/** Replaces a feature's sheets with those of `shots`. Returns their paths. */
async function writeContactSheets(browser, feature, shots) {
  const directory = path.join(SCREENSHOTS_DIRECTORY, feature, 'sheets');
  fs.rmSync(directory, {recursive: true, force: true});
  const page = await browser.newPage({
    viewport: {width: SHEET_WIDTH, height: 1000},
  });
  const savedShots = shots.filter(shot => fs.existsSync(shot.filePath));
  const sheetPaths = [];
  for (const [index, sheetShots] of groupIntoSheets(savedShots).entries()) {
    const sheetPath = path.join(directory, `${index + 1}.png`);
    const figures = sheetShots.map(renderFigure).join('');
    await page.setContent(
      `<!DOCTYPE html><style>${SHEET_STYLE}</style>${figures}`,
    );
    await page.locator('body').screenshot({path: sheetPath});
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}

module.exports = {writeContactSheets};
