import {screen} from '@testing-library/react-native';
import {buildAssignment} from '../../../../dev/fakeServer/schedule';
import {renderApp} from '../../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../../dev/jest/testPhone';

const FOLLOW_UP_TITLE = 'Jobs during this time off';

let db;

beforeEach(async () => {
  const phone = createTestPhone();
  db = phone.server.db;
  db.assignments.push(
    buildAssignment(),
    buildAssignment({
      id: 'afternoon',
      workOrderTitle: 'Fit blinds',
      start: '2027-01-11T21:00:00Z',
      end: '2027-01-11T23:00:00Z',
    }),
  );
  await renderApp(phone, {signInAs: 'office'});
});

const recordSickDay = async name => {
  await pressButton(new RegExp(`^${name}, `));
  await pressButton('Record time off');
  await pressByRole('radio', 'Sick');
  await pressButton('Save');
};

test('shows a sick day on the calendar, with no follow-up when it has no jobs', async () => {
  await recordSickDay('Farah Idris');

  expect(screen.getByLabelText('Farah Idris, Sick')).toBeVisible();
  expect(screen.queryByText(FOLLOW_UP_TITLE)).toBeNull();
});

test('offers to reassign a sick day’s job', async () => {
  await recordSickDay('Felix Grant');

  await pressButton('Reassign Hang doors');
  await pressByRole('radio', /Farah/);
  await pressButton('Reassign');

  expect(db.assignments.at(-1)).toMatchObject({
    employeeId: 'field2',
    workOrderTitle: 'Hang doors',
  });
  expect(
    screen.queryByRole('button', {name: 'Reassign Hang doors'}),
  ).toBeNull();
});

test('offers to cancel all of a sick day’s jobs', async () => {
  await recordSickDay('Felix Grant');

  await pressButton('Cancel all');
  await pressButton('Cancel 2 assignments');

  expect(db.assignments.map(({status}) => status)).toEqual([
    'cancelled',
    'cancelled',
  ]);
});

test('marks the jobs that are left on a day off', async () => {
  await recordSickDay('Felix Grant');

  await pressButton('Decide later');

  expect(screen.getAllByText('Day off')).toHaveLength(2);
});

test('removes time off', async () => {
  await recordSickDay('Farah Idris');

  await pressButton('Sick, Farah Idris');
  await pressButton('Remove time off');
  await pressButton('Remove');

  expect(db.timeOff).toEqual([]);
});
