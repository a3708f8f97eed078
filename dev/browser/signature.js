const {SIGNATURES} = require('../seed/documentsData');

const POINT_SPACING = 7;

/** Runs in the page. Returns evenly spaced points along a path's data. */
function samplePath([data, spacing]) {
  const path = document.createElementNS('http://www.w3.org/2000/svg', 'path');
  path.setAttribute('d', data);
  const length = Math.ceil(path.getTotalLength() / spacing) + 1;
  return Array.from({length}, (_, index) => {
    const {x, y} = path.getPointAtLength(index * spacing);
    return {x, y};
  });
}

/** Types `signerName` and draws a signature on the Signature screen. */
async function fillSignature(page, signerName) {
  await page.getByLabel('Your name').fill(signerName);
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.evaluate(element => element.scrollIntoView({block: 'center'}));
  const origin = await pad.boundingBox();
  const moveMouse = ({x, y}) => page.mouse.move(origin.x + x, origin.y + y);

  for (const data of SIGNATURES[0]) {
    const points = await page.evaluate(samplePath, [data, POINT_SPACING]);
    await moveMouse(points[0]);
    await page.mouse.down();
    for (const point of points.slice(1)) {
      await moveMouse(point);
    }
    await page.mouse.up();
  }
}

module.exports = {fillSignature};
