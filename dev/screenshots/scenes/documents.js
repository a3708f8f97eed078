const path = require('node:path');
const {getButton, pickFiles} = require('../../browser/actions');
const {failRequests, goOffline} = require('../../browser/network');
const {fillSignature} = require('../../browser/signature');
const {
  chooseOption,
  editResponses,
  linkToJob,
  linkToRecord,
  pressButtons,
} = require('../sceneSteps');
const {
  DETAIL_STATES,
  FORM_STATES,
  LIST_STATES,
  SAVE_STATES,
} = require('../states');

const PROJECT_NAME = 'Alder Street kitchen';
const PHOTO_PATHS = ['baseUnits', 'wallUnits'].map(name =>
  path.join(__dirname, '../../seed/photos', `${name}.jpg`),
);

const linkToDocument =
  (status, suffix = '') =>
  async ({api}) => {
    const {items} = await api.get('/documents');
    const {id} = items.find(
      item => item.projectName === PROJECT_NAME && item.status === status,
    );
    return `documents/${id}${suffix}`;
  };

const openActivity =
  (...buttonNames) =>
  async ({page}) => {
    await chooseOption(page, 'Docs & updates');
    await pressButtons(...buttonNames)({page});
  };

async function composeUpdate({page}) {
  await getButton(page, 'Add update').click();
  await page
    .getByRole('textbox', {name: 'Update'})
    .fill('Wall units are up. Ready for the worktop.');
  await pickFiles(getButton(page, 'Choose photos'), PHOTO_PATHS);
  await getButton(page, 'Photo 2 of 2').waitFor();
}

/** Lengthens the seeded feed, so that it links to the whole list. */
const repeatUpdates = ({page}) =>
  editResponses(page, '**/api/updates?*', body => ({
    ...body,
    items: [1, 2, 3, 4].flatMap(copyNumber =>
      body.items.map(item => ({...item, id: `${item.id}-${copyNumber}`})),
    ),
  }));

const project = {login: 'office', link: linkToRecord('projects', PROJECT_NAME)};
const job = {login: 'marco', link: linkToJob('Fit base and wall units')};
const signed = {login: 'office', link: linkToDocument('signed')};
const templates = {login: 'office', link: 'document-templates'};

module.exports = [
  {
    ...project,
    name: 'project-activity',
    variants: ['phone', 'tall', 'dark', 'long-names', 'large-text', 'tablet'],
    steps: openActivity(),
  },
  {
    name: 'project-activity-empty',
    login: 'office',
    link: linkToRecord('projects', 'Ridgeway unit 4B'),
    steps: openActivity(),
  },
  {
    ...project,
    name: 'project-activity-error',
    beforeOpen: ({page}) => failRequests(page, /^\/(documents|updates)/),
    steps: openActivity(),
  },
  {
    ...project,
    name: 'new-document',
    sheet: 'NewDocumentSheet',
    steps: openActivity('Add document'),
  },
  {
    ...project,
    name: 'document-form',
    screen: 'DocumentForm',
    extraVariants: FORM_STATES,
    steps: openActivity('Add document', /^Agreement to start work/),
  },
  {name: 'document-draft', login: 'office', link: linkToDocument('draft')},
  {
    name: 'document-sent',
    login: 'office',
    link: linkToDocument('awaiting_signature'),
  },
  {
    ...signed,
    name: 'document',
    screen: 'DocumentDetail',
    extraVariants: DETAIL_STATES,
  },
  {
    ...signed,
    name: 'document-copy',
    variants: ['phone', 'large-text'],
    beforeOpen: ({page}) =>
      editResponses(page, '**/api/documents/*', body => ({
        ...body,
        copyReason: 'edited',
        originalId: body.id,
      })),
  },
  {
    name: 'signature',
    screen: 'Signature',
    login: 'marco',
    link: linkToDocument('awaiting_signature', '/signature'),
    extraVariants: ['field-errors'],
    steps: ({page}) => fillSignature(page, 'Dana Whitfield'),
  },
  {
    name: 'signature-already-signed',
    login: 'marco',
    link: linkToDocument('signed', '/signature'),
  },
  {
    name: 'nothing-to-sign',
    sheet: 'NothingToSignSheet',
    login: 'marco',
    link: linkToJob('Install shower screen'),
    steps: pressButtons('Collect signature'),
  },
  {
    ...templates,
    name: 'templates',
    screen: 'DocumentTemplates',
    extraVariants: LIST_STATES,
  },
  {
    ...templates,
    name: 'template-form',
    screen: 'DocumentTemplateForm',
    extraVariants: FORM_STATES,
    steps: pressButtons(/^Completion sign-off/),
  },
  {
    ...project,
    name: 'updates',
    screen: 'Updates',
    beforeOpen: repeatUpdates,
    steps: openActivity('See all updates'),
  },
  {
    name: 'latest-updates',
    screen: 'LatestUpdates',
    login: 'office',
    link: 'updates',
    extraVariants: LIST_STATES,
  },
  {
    ...job,
    name: 'update-form',
    screen: 'UpdateForm',
    steps: composeUpdate,
  },
  {
    ...job,
    name: 'update-form-empty',
    variants: ['field-errors'],
    steps: pressButtons('Add update'),
  },
  {
    ...job,
    name: 'update-form-denied',
    options: {permissions: {camera: 'denied'}},
    steps: pressButtons('Add update', 'Take photo'),
  },
  {
    ...job,
    name: 'update-draft',
    variants: ['phone', 'dark', 'long-names', 'large-text', 'tablet'],
    async steps({page}) {
      await composeUpdate({page});
      await page.goto('/');
      await getButton(page, /^Unfinished update/).waitFor();
    },
  },
  {
    ...job,
    name: 'update-edit',
    sheet: 'EditUpdateSheet',
    extraVariants: SAVE_STATES,
    steps: pressButtons(/^Actions for Marco/, 'Edit text'),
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
