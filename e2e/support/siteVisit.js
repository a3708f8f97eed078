const path = require('node:path');
const {getButton, pickFiles} = require('../../dev/browser/actions');

const PHOTO_PATH = path.join(__dirname, '../../dev/seed/photos/baseUnits.jpg');

/** Posts `text` with the photo at PHOTO_PATH, from a screen that has "Add update". */
async function postPhotoUpdate(page, text) {
  await getButton(page, 'Add update').click();
  await page.getByRole('textbox', {name: 'Update'}).fill(text);
  await pickFiles(getButton(page, 'Take photo'), PHOTO_PATH);
  await getButton(page, 'Remove photo 1').waitFor();
  await getButton(page, 'Post update').click();
  await getButton(page, 'Add update').waitFor();
}

module.exports = {PHOTO_PATH, postPhotoUpdate};
