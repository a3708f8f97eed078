import {fireEvent, screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {buildTimeEntry} from '../../../dev/fakeServer/timeEntries';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const CREATE_ROUTE = 'POST /time-entries';
const UPDATE_ROUTE = 'PATCH /time-entries/:id';

let phone;
let server;

beforeEach(() => {
  phone = createTestPhone();
  ({server} = phone);
  server.db.jobs.push(buildJob());
});

const openTime = (...entries) => {
  server.db.timeEntries.push(...entries.map(buildTimeEntry));
  return renderApp(phone, {signInAs: 'field', link: 'time'});
};

const openEntry = async fields => {
  await openTime(fields);
  await pressButton(/Fit wall units/);
};

const pickInstant = async (name, instant) => {
  await pressButton(name);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date(instant),
  );
  await pressButton('Done');
};

describe('the week', () => {
  test('compares worked and assigned time', async () => {
    server.db.assignedDays.push({date: '2027-01-12', assignedSeconds: 9000});

    await openTime({});

    expect(screen.getByText('1h worked')).toBeOnTheScreen();
    expect(screen.getByText('of 2h 30m assigned')).toBeOnTheScreen();
  });

  test('shows last week offline', async () => {
    await openTime({
      start: '2027-01-05T16:00:00Z',
      end: '2027-01-05T19:00:00Z',
    });
    await phone.setOffline(true);

    await pressButton('Previous week');

    expect(screen.getByText('Tue, Jan 5')).toBeOnTheScreen();
  });

  test('loads an earlier week on request', async () => {
    await openTime({
      start: '2026-12-22T16:00:00Z',
      end: '2026-12-22T19:00:00Z',
    });

    for (let index = 0; index < 3; index += 1) {
      await pressButton('Previous week');
    }

    expect(await screen.findByText('3h worked')).toBeOnTheScreen();
  });

  test('names a flag until the entry is approved', async () => {
    await openTime(
      {flags: ['unassigned']},
      {id: 'approved', flags: ['auto_stopped'], status: 'approved'},
    );

    expect(screen.getByText('Job was cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Stopped automatically')).not.toBeOnTheScreen();
  });
});

describe('a manual entry', () => {
  const openForm = async () => {
    await openTime({});
    await pressButton('Add time');
    await pressButton(/^Job or activity/);
    await pressByRole('radio', /Travel/);
  };

  test('fills the gap since the last entry by default', async () => {
    await openForm();

    await pressButton('Save');

    expect(server.db.timeEntries[1]).toMatchObject({
      activity: 'travel',
      start: '2027-01-11T15:00:00Z',
      end: '2027-01-11T16:00:00Z',
    });
    expect(server.db.timeEntries[1].isOffline).toBeUndefined();
  });

  test.each([
    [/^Start time/, '14:30', 'This overlaps Fit wall units, 6:00 – 7:00 AM.'],
    [/^End time/, '16:30', 'Time can’t be recorded in the future.'],
    [/^End time/, '14:30', 'The end must be after the start.'],
  ])('refuses %s at %s UTC', async (name, time, expected) => {
    await openForm();
    await pickInstant(name, `2027-01-11T${time}:00Z`);

    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('moves the end to the start’s new date', async () => {
    await openForm();

    await pickInstant(/^Start date/, '2027-01-08T20:00:00Z');

    expect(
      screen.getByRole('button', {name: 'End date, Fri, Jan 8'}),
    ).toBeOnTheScreen();
  });

  test('stays open when the server refuses it', async () => {
    await openForm();
    server.failNext(CREATE_ROUTE, {status: 409, code: 'period_closed'});

    await pressButton('Save');

    expect(screen.getByText(/That pay period is closed/)).toBeOnTheScreen();
  });

  test('shows at once offline, and says so when it is sent', async () => {
    await openForm();
    await phone.setOffline(true);
    await pressButton('Save');
    expect(screen.getByText('2h worked')).toBeOnTheScreen();

    await phone.setOffline(false);

    expect(server.db.timeEntries[1]).toMatchObject({isOffline: true});
  });
});

describe('an own entry', () => {
  const correctEnd = async () => {
    await pressButton('Correct');
    await pickInstant(/^End time/, '2027-01-11T15:30:00Z');
  };

  const saveWithReason = async () => {
    fireEvent.changeText(
      screen.getByLabelText('Reason for the change'),
      'Cleaned up',
    );
    await pressButton('Save');
  };

  test('needs a reason to be corrected', async () => {
    await openEntry({});
    await correctEnd();

    await pressButton('Save');

    expect(screen.getByText('Say why, for the office.')).toBeOnTheScreen();
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('keeps the seconds of the time that was not changed', async () => {
    await openEntry({start: '2027-01-11T14:00:37Z'});
    await correctEnd();

    await saveWithReason();

    expect(server.db.timeEntries[0]).toMatchObject({
      start: '2027-01-11T14:00:37Z',
      end: '2027-01-11T15:30:00Z',
      editReason: 'Cleaned up',
    });
  });

  test('is corrected offline, and the device’s version is sent to win', async () => {
    await openEntry({});
    await phone.setOffline(true);
    await correctEnd();
    await saveWithReason();
    expect(screen.getByText('Today, 7:30 AM')).toBeOnTheScreen();

    await phone.setOffline(false);

    expect(server.db.timeEntries[0]).toMatchObject({isOffline: true});
  });

  test('is deleted with a reason', async () => {
    await openEntry({});
    await pressButton('Delete');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong day');

    await pressButton('Delete entry');

    expect(server.db.timeEntries[0].deletedAt).toBeDefined();
    expect(await screen.findByText('No time yet this week')).toBeOnTheScreen();
  });

  test('is deleted offline, and says so when it is sent', async () => {
    await openEntry({});
    await phone.setOffline(true);
    await pressButton('Delete');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong day');
    await pressButton('Delete entry');

    await phone.setOffline(false);

    expect(server.getRequests('DELETE /time-entries/:id')).toMatchObject([
      {query: {isOffline: 'true'}},
    ]);
  });

  test.each([
    [{status: 'approved'}, /This time is approved/],
    [{isLocked: true}, /That pay period is closed/],
  ])('cannot be corrected with %j', async (fields, expected) => {
    await openEntry(fields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Correct'}),
    ).not.toBeOnTheScreen();
  });

  test('shows what an admin changed, and why', async () => {
    const entry = buildTimeEntry({
      source: 'admin_edit',
      editedByName: 'Alice Moreno',
      editReason: 'Left early',
    });
    server.db.timeEntryChanges.push({
      id: 'change',
      entryId: entry.id,
      type: 'edited',
      changedByName: 'Alice Moreno',
      changedAt: '2027-01-11T15:45:00Z',
      reason: 'Left early',
      before: {...entry, end: '2027-01-11T15:30:00Z'},
      after: entry,
    });

    await openEntry(entry);

    expect(
      screen.getByText('Changed by Alice Moreno: Left early'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Before: Today, 6:00 – 7:30 AM')).toBeOnTheScreen();
  });

  test('opens from a notice after an admin deleted it', async () => {
    server.db.timeEntries.push(
      buildTimeEntry({deletedAt: '2027-01-11T15:45:00Z'}),
    );

    await renderApp(phone, {signInAs: 'field', link: 'time/entries/entry'});

    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  });
});
