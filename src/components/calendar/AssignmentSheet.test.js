import {screen} from '@testing-library/react-native';
import {buildAssignment} from '../../../dev/fakeServer/schedule';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  pickInstant,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const MOVE_ROUTE = 'PATCH /assignment-batches';
const FRIDAY = {start: '2027-01-15T17:00:00Z', end: '2027-01-15T20:00:00Z'};
const LAST_FRIDAY = {
  start: '2027-01-08T17:00:00Z',
  end: '2027-01-08T20:00:00Z',
};

let phone;
let assignments;

beforeEach(() => {
  phone = createTestPhone();
  assignments = phone.server.db.assignments;
  assignments.push(buildAssignment());
});

const openAssignment = async () => {
  await renderApp(phone, {signInAs: 'office'});
  await pressButton(/^Hang doors/);
};

const changeTime = async (fieldName, instant) => {
  await pressButton('Move or reassign');
  await pickInstant(new RegExp(`^${fieldName}, `), instant);
};

test('names what the assignment overlaps', async () => {
  assignments.push(
    buildAssignment({id: 'other', workOrderTitle: 'Fit blinds'}),
  );

  await openAssignment();

  expect(
    screen.getByText('Felix is already on Fit blinds, 9:00 AM – 12:00 PM.'),
  ).toBeOnTheScreen();
});

test('keeps the length when the start is moved', async () => {
  await openAssignment();
  await changeTime('From', '2027-01-11T21:00:00Z');

  await pressButton('Move');

  expect(assignments[0]).toMatchObject({
    start: '2027-01-11T21:00:00Z',
    end: '2027-01-12T00:00:00Z',
  });
});

test('explains why a move cannot cross midnight', async () => {
  await openAssignment();
  await changeTime('To', '2027-01-11T10:00:00Z');

  await pressButton('Move');

  expect(screen.getByText(/^An assignment ends by midnight/)).toBeOnTheScreen();
  expect(phone.server.getRequests(MOVE_ROUTE)).toEqual([]);
});

test('reassigns by form', async () => {
  await openAssignment();
  await pressButton('Move or reassign');
  await pressByRole('radio', /Farah/);

  await pressButton('Reassign');

  expect(assignments).toMatchObject([
    {status: 'cancelled'},
    {employeeId: 'field2', start: assignments[0].start},
  ]);
});

test('shows the server’s version after a stale move, and can then save over it', async () => {
  await openAssignment();
  await changeTime('From', '2027-01-11T21:00:00Z');
  Object.assign(assignments[0], FRIDAY, {version: 2});

  await pressButton('Move');
  expect(
    screen.getByText(/^Someone else changed.*Fri, Jan 15, 9:00 AM – 12:00 PM/),
  ).toBeOnTheScreen();
  await pressButton('Move');

  expect(assignments[0]).toMatchObject({
    start: '2027-01-11T21:00:00Z',
    version: 3,
  });
});

test('cancels only after confirmation', async () => {
  await openAssignment();

  await pressButton('Cancel assignment');
  expect(assignments[0].status).toBe('assigned');
  await pressButton('Cancel assignment');

  expect(assignments[0].status).toBe('cancelled');
});

test('restores an assignment cancelled offline that someone else has moved', async () => {
  await openAssignment();
  await phone.setOffline(true);
  await pressButton('Cancel assignment');
  await pressButton('Cancel assignment');
  expect(screen.queryByLabelText(/^Hang doors/)).toBeNull();

  Object.assign(assignments[0], {end: '2027-01-11T22:00:00Z', version: 2});
  await phone.setOffline(false);
  await advanceTime(1000);

  expect(screen.getByLabelText(/^Hang doors.*9:00 AM – 2:00 PM/)).toBeVisible();
});

test('moves the work order’s remaining days in one request', async () => {
  assignments.push(
    buildAssignment({id: 'later', ...FRIDAY}),
    buildAssignment({id: 'past', ...LAST_FRIDAY}),
  );
  await openAssignment();

  await pressButton(/^Move remaining days/);
  await pressButton('Move 2 assignments');

  expect(phone.server.getRequests(MOVE_ROUTE)).toMatchObject([
    {
      body: {
        assignments: [
          {id: 'assignment', start: '2027-01-12T17:00:00Z'},
          {id: 'later', start: '2027-01-18T17:00:00Z'},
        ],
      },
    },
  ]);
});
