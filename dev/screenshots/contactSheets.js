const fs = require('node:fs');
const path = require('node:path');
const {SCREENSHOTS_DIRECTORY} = require('./selectShots');

const SHEET_WIDTH = 2100;
const GAP = 24;
const SHEET_STYLE = `body {display: flex; align-items: start; gap: ${GAP}px; width: max-content;
  margin: 0; padding: ${GAP}px; background: #dce2eb; font: 15px sans-serif}
  figure {margin: 0} figcaption {margin-bottom: 8px} img {display: block; border-radius: 24px}`;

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
  const caption = label ? `<figcaption>${label}</figcaption>` : '';
  return `<figure>${caption}<img src="${source}" width="${variant.viewport.width}"></figure>`;
}

/** Saves `shots` side by side, each below its `label` if it has one. */
async function writeSheet(browser, shots, sheetPath) {
  const page = await browser.newPage({
    viewport: {width: SHEET_WIDTH, height: 1000},
  });
  const figures = shots.map(renderFigure).join('');
  await page.setContent(
    `<!DOCTYPE html><style>${SHEET_STYLE}</style>${figures}`,
  );
  await page.locator('body').screenshot({path: sheetPath});
  await page.close();
}

/** Replaces the sheets of each feature among `shots`. */
async function writeContactSheets(browser, shots) {
  const savedShots = shots.filter(shot => fs.existsSync(shot.filePath));
  for (const feature of new Set(savedShots.map(shot => shot.scene.feature))) {
    const directory = path.join(SCREENSHOTS_DIRECTORY, feature, 'sheets');
    fs.rmSync(directory, {recursive: true, force: true});
    const sheets = groupIntoSheets(
      savedShots.filter(shot => shot.scene.feature === feature),
    );
    for (const [index, sheetShots] of sheets.entries()) {
      await writeSheet(
        browser,
        sheetShots,
        path.join(directory, `${index + 1}.png`),
      );
    }
    console.log(directory);
  }
}

module.exports = {writeSheet, writeContactSheets};
