import {fireEvent, screen} from '@testing-library/react-native';
import {buildTimeEntry} from '../../../dev/fakeServer/timeEntries';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {
  buildReportDay,
  buildReportRow,
  HOUR,
  LAST_PERIOD,
  PAY,
  setReportRow,
} from '../../../dev/jest/reportFixtures';
import {createTestPhone} from '../../../dev/jest/testPhone';

const buildEntry = fields =>
  buildTimeEntry({
    start: '2027-01-04T15:00:00Z',
    end: '2027-01-05T01:00:00Z',
    version: 3,
    ...fields,
  });

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  db = phone.server.db;
  setReportRow(db, buildReportRow(PAY));
  db.employeeReport.days = [buildReportDay()];
});

const openPeriod = ({entries = [buildEntry()], signInAs = 'admin'} = {}) => {
  db.timeEntries = entries;
  const link = `reports/employees/field?${new URLSearchParams(LAST_PERIOD)}`;
  return renderApp(phone, {signInAs, link});
};

/** Accepts the requests on `route`, and returns a function that lists them. */
const recordRequests = route => {
  phone.server.setRoute(route, () => ({approvedCount: 1}));
  return () => phone.server.getRequests(route);
};

const saveWithReason = async saveLabel => {
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Checked by phone');
  fireEvent.press(screen.getAllByRole('button', {name: saveLabel}).at(-1));
  await screen.findByText(/added|saved|deleted|inserted|stopped/);
};

test('explains the pay from exact time at each rate', async () => {
  db.employeeReport.rates = [
    {
      from: '2026-12-28',
      hourlyRate: '28.00',
      regularSeconds: 8 * HOUR + 12,
      overtimeSeconds: 0,
    },
    {
      from: '2027-01-04',
      hourlyRate: '30.00',
      regularSeconds: 24 * HOUR,
      overtimeSeconds: 8 * HOUR,
    },
  ];
  await openPeriod();

  expect(
    screen.getByText('8h 12s × $28.00, from Dec 28, 2026'),
  ).toBeOnTheScreen();
  expect(screen.getByText('8h × $30.00 × 1.5, from Jan 4')).toBeOnTheScreen();
});

test('splits each day into regular time and overtime', async () => {
  await openPeriod();

  expect(screen.getByText('8h regular')).toBeOnTheScreen();
  expect(screen.getByText('Overtime: 2h over the daily 8h')).toBeOnTheScreen();
});

test('describes a flag in plain words', async () => {
  await openPeriod({entries: [buildEntry({flags: ['auto_stopped']})]});

  await pressButton(/Stopped automatically/);

  expect(screen.getByText(/still running after 16 hours/)).toBeOnTheScreen();
});

test('the flag banner opens the first flagged entry', async () => {
  setReportRow(db, buildReportRow({...PAY, flaggedEntryCount: 1}));
  const flagged = buildEntry({id: 'flagged', flags: ['overlap']});
  await openPeriod({entries: [buildEntry(), flagged]});

  await pressButton('1 flagged');

  expect(screen.getByText(/shared time is paid once/)).toBeOnTheScreen();
});

test('approves the unflagged entries at the versions on screen', async () => {
  const listRequests = recordRequests('POST /time-entries/approve');
  const flagged = buildEntry({id: 'flagged', flags: ['overlap']});
  const approved = buildEntry({id: 'approved', status: 'approved'});
  await openPeriod({entries: [buildEntry(), flagged, approved]});

  await pressButton('Approve 1 unflagged');

  expect(listRequests()[0].body).toEqual({
    entries: [{id: 'entry', version: 3}],
  });
});

test('approves one flagged entry', async () => {
  const listRequests = recordRequests('POST /time-entries/approve');
  await openPeriod({entries: [buildEntry({flags: ['overlap']})]});

  await pressButton(/Fit wall units/);
  await pressButton('Approve');

  expect(listRequests()).toHaveLength(1);
});

test.each([
  ['Edit', 'Save', 'PATCH /time-entries/:id'],
  ['Unpaid break', 'Insert break', 'POST /time-entries/:id/breaks'],
  ['Delete', 'Delete entry', 'DELETE /time-entries/:id'],
])('%s is sent only with a reason', async (label, saveLabel, route) => {
  const listRequests = recordRequests(route);
  await openPeriod();
  await pressButton(/Fit wall units/);
  await pressButton(label);
  await pressButton(saveLabel);
  expect(screen.getByText(/Give a reason/)).toBeOnTheScreen();

  await saveWithReason(saveLabel);

  expect(
    listRequests().map(({body, query}) => (body ?? query).editReason),
  ).toEqual(['Checked by phone']);
});

test('a break can be saved again after the entry changed meanwhile', async () => {
  const route = 'POST /time-entries/:id/breaks';
  const listRequests = recordRequests(route);
  phone.server.failNext(route, {
    status: 409,
    code: 'stale_version',
    current: buildEntry({version: 4}),
  });
  await openPeriod();
  await pressButton(/Fit wall units/);
  await pressButton('Unpaid break');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Lunch');
  await pressButton('Insert break');

  await pressButton('Insert break');

  expect(listRequests().map(({body}) => body.version)).toEqual([3, 4]);
});

test('stops a forgotten timer', async () => {
  const listRequests = recordRequests('POST /time-entries/:id/stop');
  await openPeriod({entries: [buildEntry({status: 'running', end: null})]});
  await pressButton(/Fit wall units/);
  await pressButton('Stop timer');

  await saveWithReason('Stop timer');

  expect(listRequests()[0].body).toEqual({
    end: expect.stringMatching(/^2027-01-11T16:00/),
    editReason: 'Checked by phone',
  });
});

test('adds time to an assigned day that has none', async () => {
  const listRequests = recordRequests('POST /time-entries');
  db.employeeReport.days = [
    buildReportDay({workedSeconds: 0, assignedSeconds: 4 * HOUR}),
  ];
  await openPeriod({entries: []});
  await pressButton('Add time for Mon, Jan 4');
  await pressButton(/^Job or activity/);
  await pressByRole('radio', /Workshop/);

  await saveWithReason('Save');

  expect(listRequests()[0].body).toMatchObject({
    employeeId: 'field',
    activity: 'workshop',
    start: '2027-01-04T16:00:00Z',
    end: '2027-01-04T20:00:00Z',
  });
});

test('lists deleted entries as not paid', async () => {
  const entry = buildEntry({deletedAt: '2027-01-06T15:00:00Z'});
  await openPeriod({entries: [entry]});

  expect(screen.getByText('Deleted, not paid')).toBeOnTheScreen();
});

test('an office user reads an entry but cannot change it', async () => {
  await openPeriod({signInAs: 'office'});

  await pressButton(/Fit wall units/);

  expect(screen.getByText('History')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /^(Approve|Add time|Edit|Delete)/}),
  ).toBeNull();
});

test('a closed period offers reopening and no corrections', async () => {
  db.employeeReport.days = [buildReportDay({isClosed: true})];
  await openPeriod({entries: [buildEntry({isLocked: true})]});
  expect(screen.getByRole('button', {name: /Reopen/})).toBeOnTheScreen();

  await pressButton(/Fit wall units/);

  expect(
    screen.queryByRole('button', {name: /^(Approve|Add time|Edit|Delete)/}),
  ).toBeNull();
});
