const {
  chooseOption,
  editResponses,
  fillFields,
  pressButtons,
} = require('../sceneSteps');
const {
  DETAIL_STATES,
  FORM_STATES,
  LIST_STATES,
  QUERY_STATES,
} = require('../states');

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

async function linkToMarcosWeek(context) {
  const {items} = await context.api.get('/employees', {search: 'marco'});
  return `reports/employees/${items[0].id}?${new URLSearchParams(
    getWeek(context, 0),
  )}`;
}

const selectView =
  name =>
  ({page}) =>
    chooseOption(page, name);

const fillReason = fillFields({Reason: 'Checked with the crew lead'});

const reports = {link: linkToLastWeek};
const employee = {link: linkToFlaggedEmployee};
const FLAGGED_ENTRY = /\d flagged/;

module.exports = [
  {
    name: 'reports',
    screen: 'Reports',
    ...reports,
    extraVariants: [...LIST_STATES, 'tall'],
  },
  {name: 'reports-current', link: 'reports'},
  {name: 'reports-office', ...reports, login: 'office'},
  {
    name: 'reports-split',
    ...reports,
    variants: ['tablet', 'portrait'],
    steps: pressButtons(/Jess Tran/),
  },
  {
    name: 'overtime',
    ...reports,
    variants: ['phone', 'long-names', 'large-text'],
    steps: selectView('Overtime'),
  },
  {
    name: 'projects',
    ...reports,
    variants: ['phone', 'long-names', 'large-text'],
    steps: selectView('Projects'),
  },
  {
    name: 'dates',
    sheet: 'DatesSheet',
    ...reports,
    steps: pressButtons(/, \d{4}$/),
  },
  {name: 'export', ...reports, steps: pressButtons('Export')},
  {
    name: 'employee',
    screen: 'EmployeePeriod',
    ...employee,
    extraVariants: [...DETAIL_STATES, 'tall'],
  },
  {
    name: 'entry',
    sheet: 'EntrySheet',
    ...employee,
    steps: pressButtons(FLAGGED_ENTRY),
  },
  {
    name: 'entry-edit',
    sheet: 'EntryFormSheet',
    ...employee,
    extraVariants: FORM_STATES,
    fillForm: fillReason,
    steps: pressButtons(FLAGGED_ENTRY, 'Edit'),
  },
  {
    name: 'entry-break',
    sheet: 'BreakSheet',
    ...employee,
    extraVariants: FORM_STATES,
    fillForm: fillReason,
    steps: pressButtons(FLAGGED_ENTRY, 'Unpaid break'),
  },
  {
    name: 'entry-delete',
    sheet: 'DeleteEntrySheet',
    ...employee,
    extraVariants: FORM_STATES,
    fillForm: fillReason,
    steps: pressButtons(FLAGGED_ENTRY, 'Delete'),
  },
  {
    name: 'stop-timer',
    sheet: 'StopTimerSheet',
    link: linkToMarcosWeek,
    extraVariants: FORM_STATES,
    fillForm: fillReason,
    steps: pressButtons(/Running/, 'Stop timer'),
  },
  {
    name: 'period',
    screen: 'PayPeriod',
    link: linkToPeriod(-1),
    extraVariants: [...QUERY_STATES, 'tall'],
  },
  {name: 'period-current', link: linkToPeriod(0)},
  {name: 'period-closed', link: linkToPeriod(-2)},
  {
    name: 'period-late',
    link: linkToPeriod(-2),
    beforeOpen: ({page}) =>
      editResponses(page, '**/api/pay-periods/close-check?*', body => ({
        ...body,
        totals: {...body.totals, hasLateChanges: true, lateSeconds: 5400},
      })),
  },
  {
    name: 'period-reopen',
    sheet: 'ReopenSheet',
    link: linkToPeriod(-2),
    extraVariants: FORM_STATES,
    fillForm: fillReason,
    steps: pressButtons('Reopen'),
  },
].map(scene => ({login: 'admin', ...scene}));
