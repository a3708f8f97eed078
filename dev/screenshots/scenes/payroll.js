const {getButton} = require('../../browser/actions');
const {failRequests, stallRequests} = require('../../browser/network');

const getWeek = ({getDate, getMondayOffset}, weekOffset) => ({
  from: getDate(getMondayOffset(weekOffset)),
  to: getDate(getMondayOffset(weekOffset) + 6),
});

const linkToLastWeek = context =>
  `reports?${new URLSearchParams(getWeek(context, -1))}`;

const linkToPeriod = weekOffset => context =>
  `pay-periods/${getWeek(context, weekOffset).from}`;

// The seed's flagged entries are a few days old, so their week depends on the weekday.
async function linkToFlaggedEmployee(context) {
  for (const dates of [getWeek(context, -1), getWeek(context, 0)]) {
    const {employees} = await context.api.get('/reports', dates);
    const row = employees.find(({flaggedEntryCount}) => flaggedEntryCount > 0);
    if (row) {
      return `reports/employees/${row.employeeId}?${new URLSearchParams(
        dates,
      )}`;
    }
  }
  throw new Error('the seed has no flagged entry in this week or the last');
}

/** Returns steps that press the first visible button matching each of `names`. */
const pressButtons =
  (...names) =>
  async ({page}) => {
    for (const name of names) {
      const buttons = page.getByRole('button', {name}).filter({visible: true});
      await buttons.first().click();
    }
  };

const selectView =
  name =>
  ({page}) =>
    page.getByRole('radio', {name}).click();

const reports = {login: 'admin', link: linkToLastWeek};
const employee = {login: 'admin', link: linkToFlaggedEmployee};
const FLAGGED_ENTRY = /\d flagged/;

module.exports = [
  {name: 'reports', ...reports, isMain: true},
  {name: 'reports-whole', ...reports, variants: ['tall']},
  {name: 'reports-current', login: 'admin', link: 'reports'},
  {name: 'reports-office', ...reports, login: 'office'},
  {name: 'reports-empty', login: 'emptyAdmin', link: 'reports'},
  {
    name: 'reports-loading',
    ...reports,
    beforeOpen: ({page}) => stallRequests(page, '/reports'),
  },
  {
    name: 'reports-error',
    ...reports,
    beforeOpen: ({page}) =>
      failRequests(page, '/reports', {status: 500, code: 'internal'}),
  },
  {
    name: 'reports-split',
    ...reports,
    variants: ['tablet'],
    steps: pressButtons(/Jess Tran/),
  },
  {name: 'overtime', ...reports, steps: selectView('Overtime')},
  {name: 'projects', ...reports, steps: selectView('Projects')},
  {name: 'dates', ...reports, steps: pressButtons(/, \d{4}$/)},
  {
    name: 'export',
    ...reports,
    steps: ({page}) => getButton(page, 'Export').click(),
  },
  {name: 'employee', ...employee, isMain: true},
  {name: 'employee-whole', ...employee, variants: ['tall']},
  {name: 'entry', ...employee, steps: pressButtons(FLAGGED_ENTRY)},
  {name: 'entry-edit', ...employee, steps: pressButtons(FLAGGED_ENTRY, 'Edit')},
  {
    name: 'entry-break',
    ...employee,
    steps: pressButtons(FLAGGED_ENTRY, 'Unpaid break'),
  },
  {name: 'period', login: 'admin', link: linkToPeriod(-1), isMain: true},
  {
    name: 'period-whole',
    login: 'admin',
    link: linkToPeriod(-1),
    variants: ['tall'],
  },
  {name: 'period-current', login: 'admin', link: linkToPeriod(0)},
  {name: 'period-closed', login: 'admin', link: linkToPeriod(-2)},
  {
    name: 'period-reopen',
    login: 'admin',
    link: linkToPeriod(-2),
    steps: pressButtons(/^Reopen$/),
  },
];
