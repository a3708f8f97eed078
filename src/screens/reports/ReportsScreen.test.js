import {fireEvent, screen, within} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {
  buildClosing,
  buildReportDay,
  buildReportRow,
  HOUR,
  LAST_PERIOD,
  PAY,
  setReportRow,
} from '../../../dev/jest/reportFixtures';
import {createTestPhone} from '../../../dev/jest/testPhone';

const LAST_PERIOD_LINK = `reports?${new URLSearchParams(LAST_PERIOD)}`;

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  db = phone.server.db;
  setReportRow(db, buildReportRow(PAY));
});

const openReports = options =>
  renderApp(phone, {signInAs: 'admin', link: 'reports', ...options});

const getSharedFileName = () =>
  phone.device.fileSharer.shareFile.mock.lastCall[0].name;

test('shows the current pay period with each employee’s hours and pay', async () => {
  await openReports();

  expect(screen.getByText('Jan 11 – 24, 2027')).toBeOnTheScreen();
  expect(screen.getByText('40h of 36h')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', {name: /Felix Grant/}).at(-1),
  ).toHaveTextContent(/\$1,320\.00Assigned36hWorked40hRegular32hOvertime8h/);
});

test('draws worked, regular and assigned time on one scale', async () => {
  await openReports();

  const bar = screen.getByRole('button', {name: /40h of 36h/});
  // The rectangles before these are the bar's clip path and track.
  const [worked, regular, assigned] = within(bar)
    .UNSAFE_getAllByType(Rect)
    .slice(-3)
    .map(({props}) => parseFloat(props.x ?? props.width));

  expect(regular / worked).toBeCloseTo(32 / 40);
  expect(assigned / worked).toBeCloseTo(36 / 40);
});

test('an office user sees assigned time in place of pay, and cannot close', async () => {
  setReportRow(db, buildReportRow());
  await openReports({signInAs: 'office'});

  expect(screen.getByText('All time is approved')).toBeOnTheScreen();
  expect(screen.queryByText(/Gross pay|\$|Close/)).toBeNull();
});

test('a field user is denied', async () => {
  await openReports({signInAs: 'field'});

  expect(screen.getByText(/Access denied/)).toBeOnTheScreen();
  expect(phone.server.getRequests('GET /reports')).toEqual([]);
});

test('steps to the previous period that the server names', async () => {
  const previous = {from: '2027-01-07', to: '2027-01-10'};
  phone.server.setRoute('GET /pay-periods/containing', () => ({
    from: '2027-01-11',
    to: '2027-01-24',
    status: 'open',
    previous,
    closings: [],
  }));
  await openReports();

  await pressButton('Previous pay period');

  expect(screen.getByText('Jan 7 – 10, 2027')).toBeOnTheScreen();
});

test('never shows one period’s figures under another’s dates', async () => {
  await openReports();
  phone.server.holdNextResponse('GET /reports');

  await pressButton('Next pay period');

  expect(screen.getByText('Jan 25 – Feb 7, 2027')).toBeOnTheScreen();
  expect(screen.queryAllByText('$1,320.00')).toEqual([]);
});

test('reports on any dates', async () => {
  await openReports();

  await pressButton('Jan 11 – 24, 2027');
  await pressButton('Last month');

  expect(phone.server.getRequests('GET /reports').at(-1).query).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test('says how much is unapproved and running', async () => {
  setReportRow(
    db,
    buildReportRow({
      unapprovedEntryCount: 2,
      unapprovedSeconds: 6 * HOUR,
      runningEntryCount: 1,
      runningSeconds: HOUR,
    }),
  );
  await openReports();

  // Once for the company, and once in the employee's row.
  expect(screen.getAllByText('6h unapproved · 1h running')).toHaveLength(2);
});

test('points to the previous period until it is closed', async () => {
  await openReports();

  await pressButton(/is not closed yet/);

  expect(screen.getByText('Review and close')).toBeOnTheScreen();
  expect(screen.getByText('Dec 28, 2026 – Jan 10, 2027')).toBeOnTheScreen();
});

test('an admin’s flag banner opens the review of the pay period', async () => {
  setReportRow(db, buildReportRow({flaggedEntryCount: 1}));
  await openReports();

  await pressButton('1 entry needs your review');

  expect(screen.getByText('Review and close')).toBeOnTheScreen();
});

test('an office user’s flag banner opens the employee with the flagged entry', async () => {
  setReportRow(db, buildReportRow({flaggedEntryCount: 1}));
  await openReports({signInAs: 'office'});

  await pressButton('1 entry needs an admin’s review');

  expect(phone.server.getRequests('GET /reports/employees/field')).toHaveLength(
    1,
  );
});

test('renders only the first of 500 employees, and finds any by name', async () => {
  db.report.employees = Array.from({length: 500}, (_, index) =>
    buildReportRow({employeeId: `e${index}`, name: `Installer ${index}`}),
  );
  await openReports();
  expect(screen.queryByText('Installer 499')).toBeNull();

  fireEvent.changeText(screen.getByRole('searchbox'), 'installer 499');

  expect(screen.getByText('Installer 499')).toBeOnTheScreen();
});

test('a period with no hours leads to the calendar', async () => {
  db.report.employees = [];
  await openReports();

  expect(
    screen.getByRole('button', {name: 'Open the calendar'}),
  ).toBeOnTheScreen();
});

test('the overtime view names the day and each rule', async () => {
  const day = buildReportDay({weeklyOvertimeSeconds: HOUR});
  db.overtimeReport.employees = [{...buildReportRow(), days: [day]}];
  await openReports();

  await pressByRole('radio', 'Overtime');

  expect(screen.getByRole('button', {name: /Mon, Jan 4/})).toHaveTextContent(
    /2h over the daily 8h · 1h over the weekly 40h/,
  );
});

test('the projects view shows time over the estimate', async () => {
  db.projectReport.projects = [
    {
      projectId: 'project',
      name: 'Alder Street kitchen',
      estimatedSeconds: 20 * HOUR,
      assignedSeconds: 8 * HOUR,
      workedSeconds: 9 * HOUR,
      totalWorkedSeconds: 23 * HOUR,
    },
  ];
  await openReports();

  await pressByRole('radio', 'Projects');

  expect(screen.getByRole('button', {name: /Alder/})).toHaveTextContent(
    /3h over the estimateEstimated20hAssigned8hWorked9h/,
  );
});

test.each([
  ['Report', 'report'],
  ['Time entries', 'time-entries'],
  ['Difference to pay', 'payroll-difference-1'],
])('shares the export %s', async (label, name) => {
  db.closings = [buildClosing(), buildClosing({id: 'closing-2', number: 2})];
  await openReports({link: LAST_PERIOD_LINK});

  await pressButton('Export');
  await pressButton(label);

  expect(getSharedFileName()).toBe(`${name}-2026-12-28-to-2027-01-10.csv`);
});

test('a failed export says so and shares nothing', async () => {
  await openReports();
  phone.server.failNext('GET /reports/export', {status: 500});

  await pressButton('Export');
  await pressButton('Report');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(phone.device.fileSharer.shareFile).not.toHaveBeenCalled();
});
