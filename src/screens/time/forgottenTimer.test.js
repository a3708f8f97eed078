import {screen} from '@testing-library/react-native';
import {buildTimeEntry} from '../../../dev/fakeServer/timeEntries';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pickInstant,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {
  buildReportDay,
  buildReportRow,
  LAST_PERIOD,
  PAY,
  setReportRow,
} from '../../../dev/jest/reportFixtures';
import {createTestPhone} from '../../../dev/jest/testPhone';

const MIDNIGHT = '2027-01-05T08:00:00Z';
const SWITCH_NAME = /Delete the rest of this timer/;

const openOwnForm = async phone => {
  await renderApp(phone, {signInAs: 'field', link: 'time/entries/entry'});
  await pressButton('Correct');
  await enterText('Reason for the change', 'Forgot the timer');
};

const openAdminForm = async phone => {
  setReportRow(phone.server.db, buildReportRow(PAY));
  phone.server.db.employeeReport.days = [buildReportDay()];
  const link = `reports/employees/field?${new URLSearchParams(LAST_PERIOD)}`;
  await renderApp(phone, {signInAs: 'admin', link});
  await pressButton(/9:00 AM/);
  await pressButton('Edit');
  await enterText('Reason', 'Forgot the timer');
};

describe.each([
  ['the employee', openOwnForm],
  ['an admin', openAdminForm],
])('when %s moves the end of a timer that ran past midnight', (_, openForm) => {
  /** Picks 4:30 PM as the end of a timer that ran from 9 AM to 1 AM. */
  const pickEndTime = async (flags = ['auto_stopped']) => {
    const phone = createTestPhone();
    phone.server.db.timeEntries = [
      {start: '2027-01-04T17:00:00Z', end: MIDNIGHT},
      {id: 'remainder', start: MIDNIGHT, end: '2027-01-05T09:00:00Z'},
    ].map(fields => buildTimeEntry({timerId: 'entry', flags, ...fields}));
    await openForm(phone);
    await pickInstant(/^End time/, '2027-01-06T00:30:00Z');
    return phone.server.db;
  };

  test('the end goes back to the start’s date', async () => {
    const db = await pickEndTime();

    await pressButton('Save');

    expect(db.timeEntries[0].end).toBe('2027-01-05T00:30:00Z');
  });

  test('the part after midnight can be deleted', async () => {
    const db = await pickEndTime();
    await pressByRole('switch', SWITCH_NAME);

    await pressButton('Save');

    expect(db.timeEntries[1].deletedAt).toBeDefined();
  });

  test('the part after midnight is kept by default', async () => {
    const db = await pickEndTime();

    await pressButton('Save');

    expect(db.timeEntries.map(({end, deletedAt}) => [end, deletedAt])).toEqual([
      ['2027-01-05T00:30:00Z', undefined],
      ['2027-01-05T09:00:00Z', undefined],
    ]);
  });

  test('an unflagged night shift offers no deletion', async () => {
    await pickEndTime([]);

    expect(screen.queryByRole('switch', {name: SWITCH_NAME})).toBeNull();
  });
});
