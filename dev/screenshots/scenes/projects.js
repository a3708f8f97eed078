const {
  chooseOption,
  editResponses,
  linkToRecord,
  pressButtons,
} = require('../sceneSteps');
const {DETAIL_STATES, FORM_STATES, SEARCH_STATES} = require('../states');

const kitchen = {link: linkToRecord('projects', 'Alder Street')};
const ridgeway = {link: linkToRecord('projects', 'Ridgeway')};
const fitUnits = {link: linkToRecord('work-orders', 'Fit base')};

const chooseAction = label => pressButtons('More actions', label);

async function openNewWorkOrder({page}) {
  await chooseOption(page, 'Work orders');
  await pressButtons('Add work order')({page});
}

module.exports = [
  {
    name: 'projects',
    screen: 'Projects',
    link: 'projects',
    extraVariants: SEARCH_STATES,
  },
  {
    name: 'project',
    screen: 'ProjectDetail',
    ...kitchen,
    extraVariants: DETAIL_STATES,
  },
  {
    name: 'project-beside-list',
    link: 'projects',
    variants: ['tablet', 'portrait'],
    steps: pressButtons(/^Alder Street/),
  },
  {
    name: 'project-work-orders',
    ...kitchen,
    variants: ['phone', 'long-names', 'large-text'],
    steps: ({page}) => chooseOption(page, 'Work orders'),
  },
  {name: 'project-without-plan', link: linkToRecord('projects', 'Orchard')},
  {name: 'project-menu', ...kitchen, steps: pressButtons('More actions')},
  {
    name: 'project-status',
    sheet: 'PickerSheet',
    ...kitchen,
    steps: chooseAction('Change status'),
  },
  {
    name: 'project-on-hold',
    ...kitchen,
    async steps({page}) {
      await chooseAction('Change status')({page});
      await chooseOption(page, 'On hold');
    },
  },
  {
    name: 'project-delete',
    ...kitchen,
    variants: ['phone', 'large-text'],
    steps: chooseAction('Delete project'),
  },
  {name: 'project-new', link: 'projects', steps: pressButtons('Add project')},
  {
    name: 'project-form',
    screen: 'ProjectForm',
    ...kitchen,
    extraVariants: FORM_STATES,
    steps: chooseAction('Edit project'),
  },
  {
    name: 'project-copy',
    ...kitchen,
    steps: chooseAction('Start a new project from this'),
  },
  {
    name: 'phase',
    sheet: 'PhaseSheet',
    ...kitchen,
    extraVariants: FORM_STATES,
    steps: pressButtons(/^Strip out/),
  },
  {
    name: 'work-order',
    screen: 'WorkOrderDetail',
    ...fitUnits,
    extraVariants: [...DETAIL_STATES, 'tall'],
  },
  {
    name: 'work-order-to-schedule',
    link: linkToRecord('work-orders', 'Fit mirrors'),
  },
  {name: 'work-order-done', link: linkToRecord('work-orders', 'Strip out')},
  {
    name: 'work-order-done-early',
    link: linkToRecord('work-orders', 'Hall storage'),
    beforeOpen: ({page}) =>
      editResponses(page, '**/api/work-orders/*', body => ({
        ...body,
        status: 'done',
      })),
  },
  {
    name: 'work-order-form',
    screen: 'WorkOrderForm',
    ...fitUnits,
    extraVariants: [...FORM_STATES, 'tall'],
    steps: chooseAction('Edit work order'),
  },
  {name: 'work-order-new', ...ridgeway, steps: openNewWorkOrder},
  {
    name: 'work-order-pin',
    sheet: 'MapPinSheet',
    ...ridgeway,
    async steps({page}) {
      await openNewWorkOrder({page});
      await pressButtons('Pin on map')({page});
      await page.getByTestId('work-site-map').click();
    },
  },
].map(scene => ({login: 'admin', ...scene}));
