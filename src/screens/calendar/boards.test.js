import {act, fireEvent, screen} from '@testing-library/react-native';
import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import Touchable from '~components/common/Touchable';
import {addSeconds} from '~domain/localDate';
import {buildAssignment} from '../../../dev/fakeServer/schedule';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';
import {GUTTER_WIDTH, HEADER_HEIGHT, HOUR_HEIGHT} from './day/dayMetrics';

// Every block, slot and heading is a Touchable, so its calls show what rendered.
jest.mock('~components/common/Touchable', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('~components/common/Touchable').default),
}));

const TABLET_WIDTH = 1180;
const EMPLOYEE_COUNT = 100;
const MOVE_ROUTE = 'PATCH /assignment-batches';

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  db = phone.server.db;
});

/** Long-presses the assignment's top left corner at `from`, and holds it at `to`. */
const holdAssignment = async (id, from, to) => {
  const gesture = createGestureController(`drag-${id}`);
  const toEvent = ({x, y}) => ({absoluteX: x, absoluteY: y, x: 0, y: 0});
  await act(async () => {
    gesture.begin(toEvent(from));
    gesture.activate(toEvent(from));
    gesture.update(toEvent(to));
  });
  await advanceTime(100);
  return async () => {
    await act(async () => gesture.end(toEvent(to)));
    await advanceTime(300);
  };
};

describe('with 100 employees and 1,500 assignments', () => {
  beforeEach(() => {
    for (const employeeIndex of range(EMPLOYEE_COUNT)) {
      const name = `Fitter${employeeIndex} Doe`;
      db.employees.splice(employeeIndex, 0, {
        id: name,
        name,
        role: 'field',
        active: true,
      });
      for (const index of range(15)) {
        const hourOffset = Math.floor(index / 3) * 24 + (index % 3) * 3;
        const start = addSeconds('2027-01-11T16:00:00Z', hourOffset * 3600);
        db.assignments.push(
          buildAssignment({
            id: `${employeeIndex}-${index}`,
            employeeId: name,
            employeeName: name,
            start,
            end: addSeconds(start, 7200),
          }),
        );
      }
    }
  });

  const listMountedNames = () =>
    screen.queryAllByText(/^Fitter\d+/).map(text => text.props.children);

  test('the tablet’s week mounts only the rows around the viewport', async () => {
    await renderApp(phone, {signInAs: 'office', width: TABLET_WIDTH});
    const list = screen.getByTestId('week-rows');
    const viewport = {width: 900, height: 550};
    const rowHeight = list.props.getItemLayout(null, 0).length;
    const contentSize = {width: 900, height: EMPLOYEE_COUNT * rowHeight};

    fireEvent(list, 'layout', {nativeEvent: {layout: viewport}});
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: {x: 0, y: 50 * rowHeight},
        contentSize,
        layoutMeasurement: viewport,
      },
    });
    await advanceTime(1000);

    expect(listMountedNames()).toContain('Fitter50 Doe');
    expect(listMountedNames().length).toBeLessThan(30);
  });

  test('the phone’s day and week each mount only their first screen', async () => {
    await renderApp(phone, {signInAs: 'office'});
    expect(listMountedNames()).toHaveLength(8);

    await pressButton('View, Day');
    await pressByRole('radio', 'Week');

    expect(listMountedNames().length).toBeLessThan(8);
  });

  test.each([
    ['week', TABLET_WIDTH, 'Fitter1 Doe · Tue, Jan 12'],
    ['day', undefined, /^Fitter2 Doe · /],
  ])(
    'a drag on the %s board re-renders only the dragged block',
    async (_, width, expectedTarget) => {
      await renderApp(phone, {signInAs: 'office', width});
      await advanceTime(1000);
      Touchable.mockClear();

      await holdAssignment(
        '0-0',
        {x: 60, y: 100},
        {x: width ? 450 : 300, y: 250},
      );

      expect(screen.getByText(expectedTarget)).toBeVisible();
      expect(
        uniq(Touchable.mock.calls.map(([props]) => props['aria-label'])),
      ).toEqual([
        expect.stringMatching(
          /^Hang doors, Fitter0 Doe, Mon, Jan 11, 8:00 – 10:00 AM/,
        ),
      ]);
    },
  );
});

describe('dropping on the day board', () => {
  const getPoint = hour => ({
    x: GUTTER_WIDTH + 10,
    y: HEADER_HEIGHT + hour * HOUR_HEIGHT,
  });

  const dragToHour = async hour => {
    const dropAssignment = await holdAssignment(
      'assignment',
      getPoint(9),
      getPoint(hour),
    );
    await dropAssignment();
  };

  beforeEach(async () => {
    db.assignments.push(
      buildAssignment(),
      buildAssignment({
        id: 'late',
        workOrderTitle: 'Fit blinds',
        start: '2027-01-11T23:00:00Z',
        end: '2027-01-12T01:00:00Z',
      }),
    );
    await renderApp(phone, {signInAs: 'office'});
  });

  test('moves the assignment to the nearest quarter hour', async () => {
    await dragToHour(10.3);

    expect(db.assignments[0]).toMatchObject({
      start: '2027-01-11T18:15:00Z',
      end: '2027-01-11T21:15:00Z',
    });
  });

  test('changes nothing when the block is released where it was', async () => {
    await dragToHour(9);

    expect(phone.server.getRequests(MOVE_ROUTE)).toEqual([]);
  });

  test('asks before overlapping another job', async () => {
    await dragToHour(13);
    expect(
      screen.getByText(/^Felix is already on Fit blinds/),
    ).toBeOnTheScreen();

    await pressButton('Move anyway');

    expect(phone.server.getRequests(MOVE_ROUTE)).toMatchObject([
      {body: {confirmOverlap: true}},
    ]);
  });

  test('shows the server’s version when someone else moved it first', async () => {
    Object.assign(db.assignments[0], {end: '2027-01-11T19:00:00Z', version: 2});

    await dragToHour(10);

    expect(
      screen.getByText(/^Someone else changed Felix’s assignment/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Hang doors.*9:00 – 11:00 AM/)).toBeVisible();
  });
});
