const path = require('node:path');
const {getButton, pickFiles} = require('../../dev/browser/actions');

const PHOTO_PATH = path.join(__dirname, '../../dev/seed/photos/baseUnits.jpg');

/** Adds an installer with one job, from 08:00 to 16:00 on the day `dayOffset`. */
async function createJob(company, dayOffset = 0) {
  const {api} = company.admin;
  const installer = await company.addEmployee();
  const start = company.getInstant(dayOffset, '08:00');
  const end = company.getInstant(dayOffset, '16:00');
  const contact = await api.create('/contacts', {
    name: 'Dana Whitfield',
    type: 'client',
  });
  const project = await api.create('/projects', {
    contactId: contact.id,
    name: 'Alder Street kitchen',
  });
  const workOrder = await api.create('/work-orders', {
    projectId: project.id,
    title: 'Fit units',
    address: '418 Alder St',
    plannedStart: start,
    plannedEnd: end,
    estimatedHours: 8,
  });
  const assignment = await api.create('/assignments', {
    workOrderId: workOrder.id,
    employeeId: installer.id,
    start,
    end,
  });
  return {installer, project, jobLink: `jobs/${assignment.id}`};
}

/** Posts `text` with the photo at PHOTO_PATH, from a screen that has "Add update". */
async function postPhotoUpdate(page, text) {
  await getButton(page, 'Add update').click();
  await page.getByRole('textbox', {name: 'Update'}).fill(text);
  await pickFiles(getButton(page, 'Take photo'), PHOTO_PATH);
  await getButton(page, 'Remove photo 1').waitFor();
  await getButton(page, 'Post update').click();
  await getButton(page, 'Add update').waitFor();
}

module.exports = {PHOTO_PATH, createJob, postPhotoUpdate};
