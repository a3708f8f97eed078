import {act, screen} from '@testing-library/react-native';
import {signOut} from '~redux/thunks/session';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {createProblem} from '../../../dev/jest/fakeRoutes';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {
  advanceTime,
  createTestPhone,
  startSignedInStore,
} from '../../../dev/jest/testPhone';

const TOMORROW = {start: '2027-01-12T15:30:00Z', end: '2027-01-12T23:30:00Z'};
const YESTERDAY = {start: '2027-01-10T17:00:00Z', end: '2027-01-10T20:00:00Z'};
const LAST_YEAR = {start: '2026-03-02T17:00:00Z', end: '2026-03-02T20:00:00Z'};

let phone;
let jobs;

beforeEach(() => {
  phone = createTestPhone();
  jobs = phone.server.db.jobs;
});

const addJob = (title, fields) =>
  jobs.push(buildJob({id: title, workOrder: {title}, ...fields}));

const openJobs = () => renderApp(phone, {signInAs: 'field'});

const getHeadings = () =>
  screen.getAllByRole('heading').map(heading => heading.props.children);

test('says when no jobs are assigned', async () => {
  await openJobs();

  expect(screen.getByText('No jobs assigned.')).toBeVisible();
});

test('acknowledges several new jobs at once', async () => {
  addJob('Doors', {status: 'assigned'});
  addJob('Worktop', {status: 'assigned', ...TOMORROW});
  await openJobs();

  await pressButton('Acknowledge all');

  expect(jobs.map(job => job.status)).toEqual(['acknowledged', 'acknowledged']);
});

test("shows a job's window, project, address and status", async () => {
  addJob('Fit units');
  await openJobs();

  expect(screen.getByRole('button', {name: /Fit units/})).toHaveTextContent(
    /9:00 AM – 12:00 PM.*Scheduled.*Alder Street kitchen.*418 Alder St/,
  );
});

test("groups jobs by the company's days, and leaves earlier days out", async () => {
  addJob('Strip out', YESTERDAY);
  // 22:00 today for the company, and already tomorrow in UTC.
  addJob('Late call', {
    start: '2027-01-12T06:00:00Z',
    end: '2027-01-12T07:30:00Z',
  });
  addJob('Worktop', TOMORROW);
  await openJobs();

  expect(getHeadings()).toEqual(['Jobs', 'Today', 'Tomorrow']);
  expect(screen.getByText('Mon, Jan 11 · 1 job · 1h 30m')).toBeVisible();
});

test.each([
  ['New', {status: 'assigned'}],
  ['Changed', {status: 'assigned', version: 3}],
  ['Done', {status: 'assigned', workOrder: {status: 'done'}}],
])('marks a job as %s', async (expectedLabel, fields) => {
  jobs.push(buildJob(fields));
  await openJobs();

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

describe('with a timer started offline', () => {
  beforeEach(async () => {
    addJob('Fit units', {start: '2027-01-11T15:00:00Z'});
    await openJobs();
    await phone.setOffline(true);
    await pressButton(/Fit units/);
    await pressButton('Start');
  });

  test('marks the job as running', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', {name: /Alder/})).toHaveTextContent(
      /Running/,
    );
  });

  test('marks the job as in progress after Finish', async () => {
    await pressButton('Finish');
    await pressButton('Finish for now');
    await pressButton('Back');

    expect(screen.getByText('In progress')).toBeVisible();
  });

  test('marks the job as done when Finish says so', async () => {
    await pressButton('Finish');
    await pressByRole('checkbox', /The job is done/);
    await pressButton('Finish and mark done');
    await pressButton('Back');

    expect(screen.getByText('Done')).toBeVisible();
  });
});

test('shows a job that a notification announces', async () => {
  await openJobs();
  addJob('Fit units');

  act(() => {
    phone.device.pushGateway.emitNotification({text: 'New job'});
  });

  expect(await screen.findByText('Fit units')).toBeVisible();
});

test('shows a new job on pull to refresh when push is refused', async () => {
  phone.device.notifier.getPermission.mockResolvedValue('denied');
  phone.device.pushGateway.register.mockRejectedValue(new Error('Refused'));
  await openJobs();
  addJob('Fit units');

  const {refreshControl} = screen.getByTestId('job-list').props;
  await act(refreshControl.props.onRefresh);

  expect(await screen.findByText('Fit units')).toBeVisible();
});

test("opens tomorrow's job the next day, after a restart with no signal", async () => {
  addJob('Worktop', TOMORROW);
  (await openJobs()).unmount();
  await phone.setOffline(true);
  jest.setSystemTime(new Date('2027-01-12T15:00:00Z'));

  await renderApp(phone);
  expect(getHeadings()).toEqual(['Jobs', 'Today']);
  await pressButton(/Worktop/);

  expect(screen.getByText('Side gate code 4417.')).toBeVisible();
});

test("shows the next account on the phone none of the first one's jobs", async () => {
  addJob('Fit units');
  const firstApp = await startSignedInStore(phone, 'field');
  await firstApp.dispatch(signOut());
  phone.server.timeOutNext('GET /jobs');
  await firstApp.signIn('field2');
  await firstApp.kill();
  await phone.setOffline(true);

  await renderApp(phone);

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.queryByText('Fit units')).toBeNull();
});

test('offers Retry when the first load fails', async () => {
  phone.server.setRoute('GET /jobs', () => {
    throw createProblem(500, 'internal');
  });
  await openJobs();
  phone.server.setRoute('GET /jobs', () => ({items: [buildJob()]}));

  await pressButton('Retry');

  expect(screen.getByText('Fit wall units')).toBeVisible();
});

describe('earlier jobs', () => {
  beforeEach(async () => {
    addJob('Survey', LAST_YEAR);
    addJob('Strip out', YESTERDAY);
    await openJobs();
  });

  test('lists each once, latest first', async () => {
    await pressButton('Earlier jobs');

    const titles = screen.getAllByText(/Survey|Strip out/);
    expect(titles.map(title => title.props.children)).toEqual([
      'Strip out',
      'Survey',
    ]);
  });

  test('lists the last week offline', async () => {
    await phone.setOffline(true);

    await pressButton('Earlier jobs');

    expect(screen.getByText('Strip out')).toBeVisible();
  });

  test('opens a listed job offline', async () => {
    await pressButton('Earlier jobs');
    await phone.setOffline(true);
    await advanceTime(1000);

    await pressButton(/Survey/);

    expect(screen.getByText('Side gate code 4417.')).toBeVisible();
  });
});
