import {act, screen} from '@testing-library/react-native';
import {buildAssignment} from '../../../dev/fakeServer/schedule';
import {buildWorkOrder} from '../../../dev/fakeServer/workOrders';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  pickInstant,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  db = phone.server.db;
  db.workOrders.push(buildWorkOrder());
});

const openCalendar = options =>
  renderApp(phone, {signInAs: 'office', ...options});
const findEmployee = id => db.employees.find(employee => employee.id === id);

test.each([
  ['Delivered', {}],
  ['Acknowledged', {status: 'acknowledged'}],
  ['Not delivered', {delivery: 'emailed'}],
  ['Done', {workOrderStatus: 'done'}],
])('labels an assignment as %s', async (expectedLabel, fields) => {
  db.assignments.push(buildAssignment(fields));
  await openCalendar();

  expect(
    screen.getByLabelText(
      `Hang doors, Felix Grant, Mon, Jan 11, 9:00 AM – 12:00 PM, ${expectedLabel}`,
    ),
  ).toBeVisible();
});

test('marks both of two overlapping assignments', async () => {
  db.assignments.push(buildAssignment(), buildAssignment({id: 'second'}));
  await openCalendar();

  expect(screen.getAllByText('Overlap')).toHaveLength(2);
});

test('shows who is on the clock, and on which job', async () => {
  db.assignments.push(buildAssignment());
  findEmployee('field').runningTimer = {workOrderId: 'work-order'};
  await openCalendar();

  expect(screen.getByLabelText('Felix Grant, 3h, on the clock')).toBeVisible();
  expect(screen.getByLabelText(/^Hang doors.*On the clock$/)).toBeVisible();
});

test('draws the current-time line only on today', async () => {
  await openCalendar();
  expect(screen.getByTestId('current-time-line')).toBeVisible();

  await pressByRole('radio', 'Tue, Jan 12');

  expect(screen.queryByTestId('current-time-line')).toBeNull();
});

test('learns that a notice was not delivered, which no live event announces', async () => {
  db.assignments.push(buildAssignment({delivery: 'pending'}));
  await openCalendar();

  db.assignments[0].delivery = 'undelivered';
  await advanceTime(16_000);

  expect(screen.getByText('Not delivered')).toBeVisible();
});

test('calls the employee from an assignment that was not delivered', async () => {
  db.assignments.push(buildAssignment({delivery: 'undelivered'}));
  await openCalendar();

  await pressButton(/^Hang doors/);
  await pressButton('Call Felix');

  expect(phone.device.systemBrowser.openUrl).toHaveBeenLastCalledWith(
    'tel:5035550103',
  );
});

test('says on an open assignment that someone else cancelled it', async () => {
  db.assignments.push(buildAssignment());
  await openCalendar();
  await pressButton(/^Hang doors/);

  Object.assign(db.assignments[0], {status: 'cancelled', version: 2});
  await act(async () => phone.device.pushGateway.emitChange(['assignments']));

  expect(
    await screen.findByText(/has been cancelled or reassigned/),
  ).toBeOnTheScreen();
});

test('shows the week’s load, and overtime by the server’s calculation', async () => {
  findEmployee('field').days = [
    {date: '2027-01-12', loadSeconds: 10 * 3600, overtimeSeconds: 2 * 3600},
  ];
  await openCalendar();

  await pressButton('View, Day');
  await pressByRole('radio', 'Week');

  expect(
    screen.getByLabelText('Felix Grant, 10h of 40h, 2h overtime'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('Felix Grant, Tue, Jan 12, 10h, Overtime'),
  ).toBeVisible();
});

test('shows office staff only in a week that involves them', async () => {
  db.assignments.push(buildAssignment({employeeId: 'office'}));
  await openCalendar();

  expect(screen.getByText('Owen')).toBeVisible();
  expect(screen.queryByText('Alice')).toBeNull();
});

test('adds surnames to the day’s columns when two people share a first name', async () => {
  findEmployee('field2').name = 'Felix Idris';
  await openCalendar();

  expect(screen.getByText('Grant')).toBeVisible();
  expect(screen.getByText('Idris')).toBeVisible();
});

test('filters by person', async () => {
  await openCalendar();

  await pressButton('Calendar options');
  await pressButton('Filter by person');
  await pressByRole('radio', 'Farah Idris');

  expect(screen.getByText('Farah')).toBeVisible();
  expect(screen.queryByText('Felix')).toBeNull();
});

test('filters by project', async () => {
  db.assignments.push(
    buildAssignment(),
    buildAssignment({
      id: 'other',
      projectId: 'other',
      projectName: 'Harbor Dental',
      workOrderTitle: 'Fit blinds',
    }),
  );
  await openCalendar();

  await pressButton('Calendar options');
  await pressButton('Filter by project');
  await pressByRole('radio', 'Harbor Dental');

  expect(screen.getByText('Fit blinds')).toBeVisible();
  expect(screen.queryByText('Hang doors')).toBeNull();
});

test('jumps to a date', async () => {
  await openCalendar();

  await pressButton('Calendar options');
  await pickInstant('Go to a date', '2028-03-02T20:00:00Z');

  expect(screen.getByRole('heading', {name: 'Mar 2028'})).toBeVisible();
  expect(screen.getByRole('radio', {name: 'Thu, Mar 2, 2028'})).toBeChecked();
});

test('opens the date of a link while it is already showing', async () => {
  await openCalendar();

  await act(async () =>
    phone.device.systemBrowser.emitUrl(
      'crewsquare://calendar?date=2027-01-20&employeeId=field2',
    ),
  );

  expect(await screen.findByRole('radio', {name: 'Wed, Jan 20'})).toBeChecked();
});

test('opens next week offline without having shown it', async () => {
  db.assignments.push(
    buildAssignment({
      start: '2027-01-18T17:00:00Z',
      end: '2027-01-18T20:00:00Z',
    }),
  );
  await openCalendar();
  await phone.setOffline(true);

  await pressButton('Next week');

  expect(screen.getByText('Hang doors')).toBeVisible();
});

describe('when someone starts a timer', () => {
  const startTimer = async () => {
    findEmployee('field').runningTimer = {};
    await act(async () => phone.device.pushGateway.emitChange(['timeEntries']));
    await advanceTime(1000);
  };

  beforeEach(async () => {
    await openCalendar();
    await advanceTime(1000);
  });

  test('shows them on the clock', async () => {
    await startTimer();

    expect(screen.getByLabelText(/^Felix Grant.*on the clock/)).toBeVisible();
  });

  test('causes no refetch loop after the clock is set back', async () => {
    await startTimer();
    jest.setSystemTime(Date.now() - 60_000);
    const requestCount = phone.server.getRequests('GET /calendar').length;

    await act(async () => phone.device.pushGateway.emitChange(['timeOff']));
    await advanceTime(1000);

    expect(phone.server.getRequests('GET /calendar')).toHaveLength(
      requestCount + 1,
    );
  });

  test('is not refetched behind another tab', async () => {
    await pressByRole('tab', /^Contacts/);
    const requestCount = phone.server.getRequests('GET /calendar').length;

    await startTimer();

    expect(phone.server.getRequests('GET /calendar')).toHaveLength(
      requestCount,
    );
  });

  test('catches up on the return from another tab', async () => {
    await pressByRole('tab', /^Contacts/);
    await startTimer();

    await pressByRole('tab', /^Calendar/);

    expect(
      await screen.findByLabelText(/^Felix Grant.*on the clock/),
    ).toBeVisible();
  });
});

test('denies a field user', async () => {
  await openCalendar({signInAs: 'field', link: 'calendar'});

  expect(screen.getByText('Access denied')).toBeVisible();
});
