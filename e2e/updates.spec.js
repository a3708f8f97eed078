const {
  test,
  expect,
  getButton,
  getVisibleText,
  goOffline,
  pickFiles,
} = require('./support');
const {createJob} = require('./support/jobs');
const {PHOTO_PATH, postPhotoUpdate} = require('./support/siteVisit');

const PHOTO_WIDTH = 960;

function expectLoadedPhoto(page) {
  return expect(
    getButton(page, 'Photo 1 of 1').locator('img'),
  ).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
}

test('an update with a photo reaches the office live', async ({
  company,
  openApp,
}) => {
  const {installer, project, jobLink} = await createJob(company);
  const officePage = await openApp(company.admin, {
    link: `projects/${project.id}`,
  });
  await getVisibleText(officePage, 'Docs & updates').click();
  await expect(getVisibleText(officePage, 'No updates yet')).toBeVisible();

  await postPhotoUpdate(await openApp(installer, {link: jobLink}), 'Units in');

  await expect(getVisibleText(officePage, 'Units in')).toBeVisible();
  await expectLoadedPhoto(officePage);
});

test('the office’s photo shows on the job after a restart with no signal', async ({
  company,
  openApp,
}) => {
  const {installer, project, jobLink} = await createJob(company);
  const page = await openApp(installer, {link: jobLink});
  const officePage = await openApp(company.admin, {
    link: `projects/${project.id}`,
  });
  await getVisibleText(officePage, 'Docs & updates').click();
  await postPhotoUpdate(officePage, 'Match this layout');
  await expectLoadedPhoto(page);

  await goOffline(page);
  await page.goto(`/${jobLink}`);

  await expectLoadedPhoto(page);
});

test('an unfinished update is posted after the app was killed', async ({
  company,
  openApp,
}) => {
  const {installer, jobLink} = await createJob(company);
  const page = await openApp(installer, {link: jobLink});
  await getButton(page, 'Add update').click();
  await page
    .getByRole('textbox', {name: 'Update'})
    .pressSequentially('Units in');
  await pickFiles(getButton(page, 'Take photo'), PHOTO_PATH);
  await expectLoadedPhoto(page);

  await page.goto('/');
  await getButton(page, 'Unfinished update').click();
  await getButton(page, 'Post update').click();

  await expect
    .poll(async () => (await company.admin.api.get('/updates')).items)
    .toMatchObject([{text: 'Units in', photoUrls: [expect.any(String)]}]);
});

test('a swipe in the viewer turns the page, unless it is zoomed in', async ({
  company,
  openApp,
}) => {
  const {installer, jobLink} = await createJob(company);
  const page = await openApp(installer, {link: jobLink});
  const swipeLeft = async () => {
    await page.mouse.move(340, 420);
    await page.mouse.down();
    await page.mouse.move(60, 420, {steps: 8});
    await page.mouse.up();
  };
  await getButton(page, 'Add update').click();
  await pickFiles(getButton(page, 'Choose photos'), Array(3).fill(PHOTO_PATH));
  await getButton(page, 'Photo 1 of 3').click();
  const viewer = page.getByRole('dialog', {name: 'Photos'});
  await expect(viewer).toHaveCSS('opacity', '1');

  await swipeLeft();
  await expect(viewer.getByText('2 of 3')).toBeVisible();
  await page.mouse.dblclick(195, 420);
  await expect(getButton(viewer, 'Zoom out')).toBeVisible();
  await swipeLeft();

  await expect(viewer.getByText('2 of 3')).toBeVisible();
});
