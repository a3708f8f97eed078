import {createDateFormatters} from './dateFormat';
import {describeConflicts, formatShortWindow} from './scheduleFormat';

const format = createDateFormatters('UTC');

const buildWindow = (from, to) => ({
  start: `2027-01-11T${from}:00Z`,
  end: `2027-01-11T${to}:00Z`,
});

test.each([
  ['08:00', '12:00', '8–12'],
  ['13:00', '16:30', '1–4:30'],
  ['00:00', '06:00', '12a–6a'],
  ['20:00', '23:00', '8p–11p'],
  ['07:00', '21:00', '7a–9p'],
])('shortens %s to %s as %s', (from, to, expected) => {
  expect(formatShortWindow(buildWindow(from, to), format)).toBe(expected);
});

test('counts the conflicts that it has no room to name', () => {
  const conflict = {
    employeeId: 'field',
    employeeName: 'Felix Grant',
    workOrderTitle: 'Hang doors',
    ...buildWindow('09:00', '12:00'),
  };

  expect(describeConflicts(Array(6).fill(conflict), format)).toMatch(
    /And 2 more conflicts\.$/,
  );
});
