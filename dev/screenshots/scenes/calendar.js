const {getButton, pickTime} = require('../../browser/actions');
const {dragOverTarget} = require('../../browser/drag');
const {chooseOption, editResponses, pressButtons} = require('../sceneSteps');
const {FORM_STATES, LIST_STATES, SAVE_STATES} = require('../states');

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
  await chooseOption(page, title);
}

async function choosePerson(page, name) {
  await findButton(page, /^Person/).click();
  await chooseOption(page, name);
}

async function openAssignment(page, name) {
  await findButton(page, name).click();
}

async function chooseAction(page, name) {
  await getButton(page, 'Calendar options').click();
  await findButton(page, name).click();
}

const scenes = [
  {
    name: 'calendar',
    screen: 'Calendar',
    extraVariants: [...LIST_STATES, 'portrait'],
  },
  {name: 'day', variants: ['tablet'], steps: ({page}) => showView(page, 'Day')},
  {
    name: 'week',
    variants: ['phone', 'small', 'dark', 'long-names', 'large-text'],
    steps: ({page}) => showView(page, 'Week'),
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
    sheet: 'AssignSheet',
    extraVariants: ['dark', 'tablet', ...SAVE_STATES],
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
    sheet: 'ToScheduleSheet',
    steps: ({page}) => findButton(page, /^To schedule/).click(),
  },
  {
    name: 'to-schedule-search',
    beforeOpen: ({page}) =>
      editResponses(page, '**/api/work-orders?status=open&*', body => ({
        ...body,
        items: ['a', 'b', 'c', 'd', 'e'].flatMap(suffix =>
          body.items.map(item => ({...item, id: item.id + suffix})),
        ),
      })),
    async steps({page}) {
      await findButton(page, /^To schedule/).click();
      await page.getByLabel('Search work orders').fill('mirrors');
    },
  },
  {
    name: 'assignment',
    sheet: 'AssignmentSheet',
    steps: ({page}) => openAssignment(page, /^Fit base and wall units, Jess/),
  },
  {
    name: 'assignment-overlap',
    steps: ({page}) => openAssignment(page, /^Hang doors, Priya/),
  },
  {
    name: 'assignment-undelivered',
    variants: ['tablet'],
    steps: ({page}) => openAssignment(page, /Not delivered$/),
  },
  {
    name: 'move',
    sheet: 'MoveSheet',
    fillForm: ({page}) => page.getByRole('radio', {name: 'Nora Feld'}).click(),
    extraVariants: SAVE_STATES,
    async steps({page}) {
      await openAssignment(page, /^Site survey/);
      await getButton(page, 'Move or reassign').click();
    },
  },
  {
    name: 'move-remaining',
    sheet: 'ShiftSheet',
    extraVariants: SAVE_STATES,
    async steps({page}) {
      await openAssignment(page, /^Reception desk, Theo/);
      await findButton(page, /^Move remaining days/).click();
    },
  },
  {
    name: 'drag',
    steps: ({page}) =>
      dragOverTarget(
        findButton(page, /^Fit base and wall units, Jess/),
        findButton(page, 'Assign Luis Barrera at 11:00 AM'),
      ),
  },
  {
    name: 'drag-from-tray',
    variants: ['tablet'],
    steps: ({page}) =>
      dragOverTarget(
        findButton(page, /^Schedule Fit mirrors/),
        findButton(page, /^Assign Luis Barrera on Mon/),
      ),
  },
  {
    name: 'time-off',
    sheet: 'TimeOffSheet',
    extraVariants: FORM_STATES,
    fillForm: ({page}) => choosePerson(page, 'Priya Nair'),
    steps: ({page}) => chooseAction(page, 'Record time off'),
  },
  {
    name: 'affected-jobs',
    sheet: 'AffectedJobsSheet',
    // Echoes the time off instead of storing it.
    beforeOpen: ({page}) =>
      page.route('**/api/time-off', route =>
        route.fulfill({status: 201, json: route.request().postDataJSON()}),
      ),
    async steps({page}) {
      await chooseAction(page, 'Record time off');
      await choosePerson(page, 'Priya Nair');
      await pressButtons('Save')({page});
    },
  },
  {
    name: 'filtered',
    async steps({page}) {
      await chooseAction(page, 'Filter by project');
      await chooseOption(page, 'Harbor Dental fit-out');
    },
  },
  {name: 'first-steps', login: 'emptyAdmin', variants: ['tablet']},
];

module.exports = scenes.map(scene => ({login: 'office', ...scene}));
