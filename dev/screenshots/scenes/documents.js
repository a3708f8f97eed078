const path = require('node:path');
const {getButton, pickFiles} = require('../../browser/actions');
const {failRequests, goOffline} = require('../../browser/network');
const {fillSignature} = require('../../browser/signature');

const PROJECT_NAME = 'Alder Street kitchen';
const PHOTO_PATHS = ['baseUnits', 'wallUnits'].map(name =>
  path.join(__dirname, '../../seed/photos', `${name}.jpg`),
);

const linkToProject =
  name =>
  async ({api}) =>
    `projects/${(await api.get('/projects', {search: name})).items[0].id}`;

const linkToJob =
  title =>
  async ({api}) => {
    const {items} = await api.get('/jobs');
    return `jobs/${items.find(job => job.workOrder.title === title).id}`;
  };

const linkToDocument =
  (status, suffix = '') =>
  async ({api}) => {
    const {items} = await api.get('/documents');
    const {id} = items.find(
      item => item.projectName === PROJECT_NAME && item.status === status,
    );
    return `documents/${id}${suffix}`;
  };

const pressButtons =
  (...names) =>
  async ({page}) => {
    for (const name of names) {
      await getButton(page, name).first().click();
    }
  };

const openActivity = async (context, ...buttonNames) => {
  await context.page.getByText('Docs & updates').click();
  await pressButtons(...buttonNames)(context);
};

async function composeUpdate({page}) {
  await getButton(page, 'Add update').click();
  await page
    .getByRole('textbox', {name: 'Update'})
    .fill('Wall units are up. Ready for the worktop.');
  await pickFiles(getButton(page, 'Choose photos'), PHOTO_PATHS);
  await getButton(page, 'Photo 2 of 2').waitFor();
}

const project = {login: 'office', link: linkToProject(PROJECT_NAME)};
const job = {login: 'marco', link: linkToJob('Fit base and wall units')};
const signature = {
  login: 'marco',
  link: linkToDocument('awaiting_signature', '/signature'),
};
const templates = {login: 'office', link: 'document-templates'};

module.exports = [
  {
    ...project,
    name: 'project-activity',
    variants: ['phone', 'tall', 'dark', 'large-text', 'tablet'],
    steps: context => openActivity(context),
  },
  {
    name: 'project-activity-empty',
    login: 'office',
    link: linkToProject('Ridgeway unit 4B'),
    steps: context => openActivity(context),
  },
  {
    ...project,
    name: 'project-activity-error',
    beforeOpen: ({page}) => failRequests(page, /^\/(documents|updates)/),
    steps: context => openActivity(context),
  },
  {
    ...project,
    name: 'new-document',
    steps: context => openActivity(context, 'Add document'),
  },
  {
    ...project,
    name: 'document-form',
    steps: context =>
      openActivity(context, 'Add document', 'Agreement to start work'),
  },
  {name: 'document-draft', login: 'office', link: linkToDocument('draft')},
  {
    name: 'document-sent',
    login: 'office',
    link: linkToDocument('awaiting_signature'),
  },
  {
    name: 'document-signed',
    login: 'office',
    isMain: true,
    link: linkToDocument('signed'),
  },
  {
    ...signature,
    name: 'signature',
    isMain: true,
    steps: ({page}) => fillSignature(page, 'Dana Whitfield'),
  },
  {
    ...signature,
    name: 'signature-errors',
    steps: pressButtons('Save signature'),
  },
  {
    name: 'signature-already-signed',
    login: 'marco',
    link: linkToDocument('signed', '/signature'),
  },
  {
    name: 'nothing-to-sign',
    login: 'marco',
    link: linkToJob('Install shower screen'),
    steps: pressButtons('Collect signature'),
  },
  {...templates, name: 'templates'},
  {...templates, name: 'templates-empty', login: 'emptyAdmin'},
  {
    ...templates,
    name: 'template-form',
    steps: ({page}) => page.getByText('Completion sign-off').click(),
  },
  {...job, name: 'update-form', isMain: true, steps: composeUpdate},
  {
    ...job,
    name: 'update-form-denied',
    options: {permissions: {camera: 'denied'}},
    steps: pressButtons('Add update', 'Take photo'),
  },
  {
    ...job,
    name: 'update-queued',
    async steps({page}) {
      await composeUpdate({page});
      await goOffline(page);
      await getButton(page, 'Post update').click();
      await page.getByText('Waiting to sync').scrollIntoViewIfNeeded();
    },
  },
  {
    ...job,
    name: 'photo-viewer',
    variants: ['phone', 'tablet'],
    steps: pressButtons('Photo 2 of 3'),
  },
];
