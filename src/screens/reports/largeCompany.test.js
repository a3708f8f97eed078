import {screen} from '@testing-library/react-native';
import range from 'lodash-es/range';
import {renderApp} from '../../../dev/jest/renderApp';
import {enterText, pressByRole} from '../../../dev/jest/renderScreen';
import {
  buildReportDay,
  buildReportRow,
  HOUR,
  LAST_PERIOD,
} from '../../../dev/jest/reportFixtures';
import {createTestPhone} from '../../../dev/jest/testPhone';

const PAY_PERIOD_LINK = `pay-periods/${LAST_PERIOD.from}`;

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  db = phone.server.db;
  const rows = range(10).map(index =>
    buildReportRow({
      employeeId: `employee-${index}`,
      name: `Row ${index}`,
      overtimeSeconds: index * HOUR,
      unapprovedEntryCount: 1,
      flaggedEntryCount: Number(index === 5),
      days: [buildReportDay()],
    }),
  );
  db.report.employees = rows;
  db.overtimeReport.employees = rows;
  db.closeCheck.unready = rows;
  db.projectReport.projects = rows.map(row => ({
    ...row,
    projectId: row.employeeId,
    estimatedSeconds: HOUR,
    totalWorkedSeconds: HOUR,
  }));
});

const openLink = link => renderApp(phone, {signInAs: 'admin', link});

const listNames = () =>
  screen.getAllByText(/^Row \d$/).map(text => text.props.children);

const enterSearch = text => enterText(/^Search/, text);

test.each(['Overtime', 'Projects'])(
  'the %s view finds a row by name',
  async view => {
    await openLink('reports');
    await pressByRole('radio', view);

    await enterSearch('row 7');

    expect(listNames()).toEqual(['Row 7']);
  },
);

test('a search with no match says so', async () => {
  await openLink('reports');

  await enterSearch('nobody');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('a search hides the totals above its results', async () => {
  db.report.totals.totalPay = '100.00';
  await openLink('reports');
  expect(screen.getByText('Gross pay')).toBeOnTheScreen();

  await enterSearch('row 7');

  expect(screen.queryByText('Gross pay')).toBeNull();
});

test('the overtime view starts with the most overtime', async () => {
  await openLink('reports');

  await pressByRole('radio', 'Overtime');

  expect(listNames().slice(0, 2)).toEqual(['Row 9', 'Row 8']);
});

test('a pay period finds a person by name', async () => {
  await openLink(PAY_PERIOD_LINK);

  await enterSearch('row 7');

  expect(listNames()).toEqual(['Row 7']);
});

test('a pay period starts with the people who have flagged time', async () => {
  await openLink(PAY_PERIOD_LINK);

  expect(listNames().slice(0, 2)).toEqual(['Row 5', 'Row 0']);
});
