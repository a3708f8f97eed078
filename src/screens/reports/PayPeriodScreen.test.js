import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {
  buildClosing,
  buildReportRow,
  HOUR,
  LAST_PERIOD,
  PAY,
  setReportRow,
} from '../../../dev/jest/reportFixtures';
import {createTestPhone} from '../../../dev/jest/testPhone';

const FELIX = {employeeId: 'field', name: 'Felix Grant'};

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  db = phone.server.db;
  setReportRow(db, buildReportRow(PAY));
  db.closeCheck.payable = PAY.totalPay;
});

const openPeriod = ({date = LAST_PERIOD.from, signInAs = 'admin'} = {}) =>
  renderApp(phone, {signInAs, link: `pay-periods/${date}`});

const getCloseButton = () =>
  screen.getByRole('button', {name: 'Close pay period'});

const listBodies = route =>
  phone.server.getRequests(route).map(request => request.body);

test('an office user is denied', async () => {
  await openPeriod({signInAs: 'office'});

  expect(screen.getByText(/Access denied/)).toBeOnTheScreen();
});

test('lists assigned days with no time, and days off', async () => {
  db.closeCheck.missingDays = [
    {...FELIX, date: '2027-01-05', assignedSeconds: 8 * HOUR},
  ];
  db.closeCheck.timeOff = [
    {...FELIX, type: 'sick', from: '2027-01-06', to: '2027-01-07'},
  ];
  await openPeriod();

  expect(screen.getByText('Tue, Jan 5 · 8h assigned')).toBeOnTheScreen();
  expect(screen.getByText('Sick · Jan 6 – 7')).toBeOnTheScreen();
});

test('leads from an employee with no rate to their rate', async () => {
  db.closeCheck.withoutRate = [FELIX];
  await openPeriod();

  await pressButton(/paid at zero/);

  expect(screen.getByRole('button', {name: 'Change rate'})).toBeOnTheScreen();
});

test('approves everyone’s unflagged entries after a confirmation', async () => {
  const route = 'POST /time-entries/approve-unflagged';
  phone.server.setRoute(route, () => ({approvedCount: 4}));
  setReportRow(
    db,
    buildReportRow({...PAY, unapprovedEntryCount: 5, flaggedEntryCount: 1}),
  );
  await openPeriod();

  await pressButton('Approve 4 unflagged');
  await pressButton('Approve');

  expect(listBodies(route)).toEqual([LAST_PERIOD]);
});

test.each([
  [{unapprovedEntryCount: 1, flaggedEntryCount: 1}, /Review the flagged/],
  [{runningEntryCount: 1}, /Stop the running timers/],
])('cannot be closed with %j', async (counts, expectedText) => {
  setReportRow(db, buildReportRow({...PAY, ...counts}));
  await openPeriod();

  expect(getCloseButton()).toBeDisabled();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('closes at the amount on screen, and then offers the export', async () => {
  await openPeriod();

  await pressButton('Close pay period');
  await pressButton('Close period');

  expect(listBodies('POST /pay-period-closings')).toEqual([
    {id: expect.any(String), ...LAST_PERIOD, expectedPayable: '1320.00'},
  ]);
  expect(
    await screen.findByRole('button', {name: 'Export payroll'}),
  ).toBeOnTheScreen();
});

test('warns before closing a period that is not over', async () => {
  await openPeriod({date: '2027-01-11'});

  await pressButton('Close pay period');

  expect(screen.getByText(/The period isn’t over/)).toBeOnTheScreen();
});

test('says when the amount changed during the confirmation', async () => {
  await openPeriod();
  phone.server.failNext('POST /pay-period-closings', {
    status: 409,
    code: 'pay_changed',
  });

  await pressButton('Close pay period');
  await pressButton('Close period');

  expect(screen.getByText(/The amount has just changed/)).toBeOnTheScreen();
});

test('a closed period says that late time is not paid yet', async () => {
  db.closings = [buildClosing()];
  setReportRow(
    db,
    buildReportRow({...PAY, hasLateChanges: true, lateSeconds: 2 * HOUR}),
  );
  await openPeriod();

  expect(
    screen.getByText(/2h arrived after closing and is not paid yet/),
  ).toBeOnTheScreen();
});

test('late time leaves the last closing’s export in the history only', async () => {
  db.closings = [buildClosing()];
  setReportRow(db, buildReportRow({...PAY, hasLateChanges: true}));
  await openPeriod();

  expect(screen.getAllByRole('button', {name: /^Export/})).toEqual([
    screen.getByRole('button', {name: 'Export Payroll as CSV'}),
  ]);
});

test('reopens only with a reason, which the history then shows', async () => {
  db.closings = [buildClosing()];
  await openPeriod();
  await pressButton('Reopen');
  await pressButton('Reopen period');
  expect(screen.getByText(/Give a reason/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Late phone');
  await pressButton('Reopen period');

  expect(await screen.findByText(/“Late phone”/)).toBeOnTheScreen();
});

test('a reopened period with no changes says where to correct time', async () => {
  db.closings = [buildClosing({reopenedAt: '2027-01-11T15:30:00Z'})];
  await openPeriod();

  expect(screen.getByText(/go back to Reports/)).toBeOnTheScreen();
});

test('a reopened period shows each difference with its sign', async () => {
  db.closings = [buildClosing({reopenedAt: '2027-01-11T15:30:00Z'})];
  db.closeCheck.payments = [
    {...FELIX, regularSeconds: -HOUR, overtimeSeconds: HOUR, totalPay: '15.00'},
  ];
  await openPeriod();

  expect(screen.getByText('−1h regular · +1h overtime')).toBeOnTheScreen();
});
