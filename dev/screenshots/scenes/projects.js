const {getButton} = require('../../browser/actions');
const {failRequests, stallRequests} = require('../../browser/network');

const linkTo =
  (path, search) =>
  async ({api}) =>
    `${path}/${(await api.get(`/${path}`, {search})).items[0].id}`;

const kitchenLink = linkTo('projects', 'Alder Street');
const fitUnitsLink = linkTo('work-orders', 'Fit base');

const chooseOption = (page, name) => page.getByRole('radio', {name}).click();

async function chooseAction(page, label) {
  await getButton(page, 'More actions').click();
  await getButton(page, label).click();
}

async function openNewWorkOrder({page}) {
  await chooseOption(page, 'Work orders');
  await getButton(page, 'Add work order').click();
}

module.exports = [
  {name: 'projects', link: 'projects', isMain: true},
  {name: 'projects-empty', login: 'emptyAdmin', link: 'projects'},
  {
    name: 'projects-loading',
    link: 'projects',
    beforeOpen: ({page}) => stallRequests(page, '/projects'),
  },
  {
    name: 'projects-error',
    link: 'projects',
    beforeOpen: ({page}) =>
      failRequests(page, '/projects', {status: 500, code: 'internal'}),
  },
  {
    name: 'project',
    link: 'projects',
    isMain: true,
    steps: ({page}) =>
      page.getByRole('button', {name: /^Alder Street/}).click(),
  },
  {
    name: 'project-work-orders',
    link: kitchenLink,
    isMain: true,
    steps: ({page}) => chooseOption(page, 'Work orders'),
  },
  {name: 'project-without-plan', link: linkTo('projects', 'Orchard')},
  {
    name: 'project-menu',
    link: kitchenLink,
    steps: ({page}) => getButton(page, 'More actions').click(),
  },
  {
    name: 'project-on-hold',
    link: kitchenLink,
    steps: async ({page}) => {
      await chooseAction(page, 'Change status');
      await chooseOption(page, 'On hold');
    },
  },
  {
    name: 'project-delete',
    link: kitchenLink,
    steps: ({page}) => chooseAction(page, 'Delete project'),
  },
  {
    name: 'project-copy',
    link: kitchenLink,
    steps: ({page}) => chooseAction(page, 'Start a new project from this'),
  },
  {
    name: 'phase-form',
    link: kitchenLink,
    variants: ['phone', 'small'],
    steps: ({page}) => page.getByRole('button', {name: /^Strip out/}).click(),
  },
  {
    name: 'work-order',
    link: fitUnitsLink,
    variants: ['tall', 'dark', 'small', 'large-text', 'tablet'],
  },
  {name: 'work-order-to-schedule', link: linkTo('work-orders', 'Fit mirrors')},
  {name: 'work-order-done', link: linkTo('work-orders', 'Strip out')},
  {
    name: 'work-order-form',
    link: fitUnitsLink,
    variants: ['tall', 'dark', 'tablet'],
    steps: ({page}) => chooseAction(page, 'Edit work order'),
  },
  {
    name: 'work-order-new',
    link: linkTo('projects', 'Ridgeway'),
    steps: openNewWorkOrder,
  },
  {
    name: 'work-order-pin',
    link: linkTo('projects', 'Ridgeway'),
    steps: async ({page}) => {
      await openNewWorkOrder({page});
      await getButton(page, 'Pin on map').click();
      await page.getByTestId('work-site-map').click();
    },
  },
].map(scene => ({login: 'admin', ...scene}));
