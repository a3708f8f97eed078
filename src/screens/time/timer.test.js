import {act, screen} from '@testing-library/react-native';
import TimeEntryRow from '~components/time/TimeEntryRow';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {buildWorkOrder} from '../../../dev/fakeServer/workOrders';
import {createProblem} from '../../../dev/jest/fakeRoutes';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

jest.mock('~components/time/TimeEntryRow', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('~components/time/TimeEntryRow').default),
}));

const MINUTE_MS = 60_000;

let phone;
let server;

beforeEach(() => {
  phone = createTestPhone();
  ({server} = phone);
  server.db.jobs.push(
    buildJob({
      checklist: [
        {id: 'a', text: 'Level the units', done: true},
        {id: 'b', text: 'Fit the handles', done: false},
      ],
    }),
  );
});

const openTime = (signInAs = 'field') =>
  renderApp(phone, {signInAs, link: 'time'});

const startTimer = async name => {
  await pressButton(/^(Start a timer|Switch to another job or activity)$/);
  await pressByRole('radio', new RegExp(name));
};

/** Moves the clock without running every tick in between. */
const skipTime = async milliseconds => {
  jest.setSystemTime(Date.now() + milliseconds - MINUTE_MS);
  await advanceTime(MINUTE_MS);
};

const listEventTypes = () => server.db.timerEvents.map(event => event.type);

test('starts a timer on a job', async () => {
  await openTime();

  await startTimer('Fit wall units');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(server.db.timerEvents).toMatchObject([
    {
      type: 'start',
      workOrderId: 'work-order-of-job',
      sentAt: expect.any(String),
    },
  ]);
});

test('stops the running timer when another starts, and says which', async () => {
  await openTime();
  await startTimer('Fit wall units');

  await startTimer('Travel');

  const [, pause, start] = server.db.timerEvents;
  expect(listEventTypes()).toEqual(['start', 'pause', 'start']);
  expect(pause.occurredAt).toBe(start.occurredAt);
  expect(
    screen.getByText('Stopped the timer on Fit wall units'),
  ).toBeOnTheScreen();
});

test('does not restart the timer that is running', async () => {
  await openTime();
  await startTimer('Travel');

  await startTimer('Travel');

  expect(listEventTypes()).toEqual(['start']);
});

test('leaves the paused time off the clock after Resume', async () => {
  await openTime();
  await startTimer('Travel');
  await skipTime(10 * MINUTE_MS);
  await pressButton('Pause');
  await skipTime(30 * MINUTE_MS);

  await pressButton('Resume');

  expect(screen.getByRole('timer', {name: /^0:10:0/})).toBeOnTheScreen();
});

test('names the open checklist steps and marks the work order done', async () => {
  await openTime();
  await startTimer('Fit wall units');
  await pressButton('Finish');
  expect(
    screen.getByText('1 checklist step is still open: Fit the handles'),
  ).toBeOnTheScreen();

  await pressByRole('checkbox', /The job is done/);
  await pressButton('Finish and mark done');

  expect(server.db.timerEvents[1]).toMatchObject({
    type: 'finish',
    markDone: true,
  });
});

test('keeps the timer running when the Finish sheet is closed', async () => {
  await openTime();
  await startTimer('Fit wall units');
  await pressButton('Finish');

  await pressButton('Close');

  expect(listEventTypes()).toEqual(['start']);
});

test('finishes an activity without a question', async () => {
  await openTime();
  await startTimer('Workshop');

  await pressButton('Finish');

  expect(screen.getByText('No timer running')).toBeOnTheScreen();
});

test('shows the timer above the other tabs, and pauses it there', async () => {
  await openTime();
  await startTimer('Travel');
  await pressByRole('tab', /Jobs/);

  await pressButton('Pause timer');

  expect(
    screen.getByRole('button', {name: 'Timer paused: Travel'}),
  ).toBeOnTheScreen();
});

test('shows a notification only while the timer runs', async () => {
  const {notifier} = phone.device;
  await openTime();
  await startTimer('Travel');
  expect(notifier.showTimer).toHaveBeenLastCalledWith({
    title: 'Travel',
    startedAt: server.db.timerEvents[0].occurredAt,
    link: 'time',
  });
  notifier.hideTimer.mockClear();

  await pressButton('Pause');

  expect(notifier.hideTimer).toHaveBeenCalledTimes(1);
});

test('re-renders only the clock as it ticks', async () => {
  await openTime();
  await startTimer('Travel');
  await advanceTime(2000);
  expect(TimeEntryRow).toHaveBeenCalled();
  TimeEntryRow.mockClear();

  await advanceTime(10_000);

  expect(screen.getByRole('timer', {name: /^0:00:1[23]$/})).toBeOnTheScreen();
  expect(TimeEntryRow).not.toHaveBeenCalled();
});

test('does not show a timer that could not be saved', async () => {
  await openTime();
  phone.device.keyValueStore.setItem.mockRejectedValue(new Error('disk full'));

  await startTimer('Travel');

  expect(screen.getByText('No timer running')).toBeOnTheScreen();
  expect(server.db.timerEvents).toEqual([]);
});

test('follows a timer that another device started', async () => {
  await openTime();
  server.db.timerEvents.push({
    type: 'start',
    id: 'timer',
    employeeId: 'field',
    activity: 'workshop',
    occurredAt: '2027-01-11T15:00:00Z',
  });

  await act(async () => phone.device.pushGateway.emitChange(['timeEntries']));

  expect(await screen.findByRole('timer', {name: /^1:00/})).toBeOnTheScreen();
});

test('sends an offline day once, with its times, after a restart the next day', async () => {
  const view = await openTime();
  await phone.setOffline(true);
  await startTimer('Travel');
  await skipTime(60 * MINUTE_MS);
  await pressButton('Pause');
  await skipTime(30 * MINUTE_MS);
  await pressButton('Resume');
  await skipTime(120 * MINUTE_MS);
  await pressButton('Finish');
  view.unmount();
  jest.setSystemTime(new Date('2027-01-12T16:00:00Z'));
  await renderApp(phone, {link: 'time'});
  expect(screen.getByText('3h worked')).toBeOnTheScreen();

  await phone.setOffline(false);
  await advanceTime(1000);

  expect(
    server.db.timerEvents.map(event => [
      event.type,
      event.occurredAt.slice(0, 16),
    ]),
  ).toEqual([
    ['start', '2027-01-11T16:00'],
    ['pause', '2027-01-11T17:00'],
    ['start', '2027-01-11T17:30'],
    ['finish', '2027-01-11T19:30'],
  ]);
  expect(screen.getByText('3h worked')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen();
});

test('stops a forgotten timer after 16 hours while offline', async () => {
  await openTime();
  await phone.setOffline(true);
  await startTimer('Workshop');

  await skipTime(20 * 60 * MINUTE_MS);

  expect(screen.getByText('No timer running')).toBeOnTheScreen();
  expect(screen.getByText('16h worked')).toBeOnTheScreen();
});

test('lets an office user track any work order', async () => {
  server.db.workOrders.push(
    buildWorkOrder({id: 'survey', title: 'Site survey'}),
  );
  await openTime('office');

  await startTimer('Site survey');

  expect(server.db.timerEvents).toMatchObject([{workOrderId: 'survey'}]);
});

describe('before the timesheet has ever loaded', () => {
  const openTimeOffline = async () => {
    server.setRoute('GET /timesheet', () => {
      throw createProblem(503, 'offline');
    });
    await openTime();
  };

  test('does not say that no timer runs while it loads', async () => {
    await renderApp(phone, {link: 'time'});
    await pressButton('Sign in with your company');
    server.holdNextResponse('GET /timesheet');

    await phone.completeLogin('field');

    expect(await screen.findByText('Checking for a timer…')).toBeOnTheScreen();
  });

  test('speaks only for this device when offline', async () => {
    await openTimeOffline();

    expect(screen.getByText('No timer on this device')).toBeOnTheScreen();
  });

  test('starts a timer', async () => {
    await openTimeOffline();

    await startTimer('Travel');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
