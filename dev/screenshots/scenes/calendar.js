const {getButton, pickTime} = require('../../browser/actions');
const {holdOver} = require('../../browser/drag');
const {
  failRequests,
  goOffline,
  stallRequests,
} = require('../../browser/network');

const findButton = (page, name) => page.getByRole('button', {name}).first();

async function showView(page, name) {
  const isTablet = page.viewportSize().width >= 768;
  if (!isTablet) {
    await findButton(page, /^View, /).click();
  }
  await page.getByRole('radio', {name, exact: true}).click();
}

async function chooseWorkOrder(page, title) {
  await getButton(page, 'Assign a job').click();
  await findButton(page, /^Work order, /).click();
  await page.getByRole('radio', {name: title}).click();
}

async function openAssignment(page, name) {
  await findButton(page, name).click();
}

async function chooseOption(page, name) {
  await getButton(page, 'Calendar options').click();
  await findButton(page, name).click();
}

const scenes = [
  {name: 'day', isMain: true, steps: ({page}) => showView(page, 'Day')},
  {name: 'week', isMain: true, steps: ({page}) => showView(page, 'Week')},
  {
    name: 'week-portrait',
    variants: ['tablet'],
    steps: ({page}) => page.setViewportSize({width: 768, height: 1024}),
  },
  {
    name: 'last-week',
    async steps({page}) {
      await showView(page, 'Week');
      await getButton(page, 'Previous week').click();
    },
  },
  {
    name: 'assign',
    isMain: true,
    async steps({page}) {
      await chooseWorkOrder(page, 'Hang doors');
      await page.getByRole('checkbox', {name: 'Priya Nair'}).click();
    },
  },
  {
    name: 'assign-crew',
    async steps({page}) {
      await chooseWorkOrder(page, 'Hall storage');
      await page.getByRole('checkbox', {name: 'Alex Morgan'}).click();
    },
  },
  {
    name: 'assign-overnight',
    async steps({page}) {
      await chooseWorkOrder(page, 'Window film');
      await findButton(page, /^From, /).click();
      await pickTime(page, '21:00');
      await page.getByRole('checkbox', {name: 'Marco Ortiz'}).click();
    },
  },
  {
    name: 'to-schedule',
    steps: ({page}) => findButton(page, /^To schedule/).click(),
  },
  {
    name: 'assignment',
    variants: ['phone', 'dark', 'large-text'],
    steps: ({page}) => openAssignment(page, /^Fit base and wall units, Jess/),
  },
  {
    name: 'assignment-overlap',
    steps: ({page}) => openAssignment(page, /^Hang doors/),
  },
  {
    name: 'assignment-undelivered',
    variants: ['tablet'],
    steps: ({page}) => openAssignment(page, /Not delivered$/),
  },
  {
    name: 'move',
    async steps({page}) {
      await openAssignment(page, /^Site survey/);
      await getButton(page, 'Move or reassign').click();
    },
  },
  {
    name: 'move-remaining',
    async steps({page}) {
      await openAssignment(page, /^Reception desk, Theo/);
      await findButton(page, /^Move remaining days/).click();
    },
  },
  {
    name: 'drag',
    steps: ({page}) =>
      holdOver(
        findButton(page, /^Fit base and wall units, Jess/),
        findButton(page, 'Assign Luis Barrera at 11:00 AM'),
      ),
  },
  {
    name: 'drag-from-tray',
    variants: ['tablet'],
    steps: ({page}) =>
      holdOver(
        findButton(page, /^Schedule Fit mirrors/),
        findButton(page, /^Assign Luis Barrera on Mon/),
      ),
  },
  {name: 'time-off', steps: ({page}) => chooseOption(page, 'Record time off')},
  {
    name: 'filtered',
    async steps({page}) {
      await chooseOption(page, 'Filter by project');
      await page.getByRole('radio', {name: 'Harbor Dental fit-out'}).click();
    },
  },
  {name: 'offline', steps: ({page}) => goOffline(page)},
  {name: 'loading', beforeOpen: ({page}) => stallRequests(page, '/calendar')},
  {
    name: 'error',
    beforeOpen: ({page}) =>
      failRequests(page, '/calendar', {status: 500, code: 'internal'}),
  },
  {name: 'empty', login: 'emptyAdmin', variants: ['phone', 'tablet']},
];

module.exports = scenes.map(scene => ({login: 'office', ...scene}));
