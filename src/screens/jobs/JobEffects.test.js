import {act} from '@testing-library/react-native';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {setAppState} from '../../../dev/jest/appState';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const ATTACHMENT = {
  id: 'plan',
  fileUrl: '/files/plan',
  fileName: 'Elevations.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 7,
};

let phone;
let device;
let job;

beforeEach(() => {
  phone = createTestPhone();
  device = phone.device;
  job = buildJob({attachments: [ATTACHMENT]});
  phone.server.db.jobs.push(job);
  phone.server.setRoute('GET /files/:id', () => 'content');
});

const refreshJobs = async () => {
  act(() => device.pushGateway.emitChange(['jobs']));
  await advanceTime(1000);
};

describe('attachments', () => {
  const listStoredContents = () => [...device.fileStore.files.values()];

  test('are downloaded once, with no job open', async () => {
    await renderApp(phone, {signInAs: 'field'});
    await refreshJobs();

    expect(listStoredContents()).toEqual(['content']);
    expect(phone.server.getRequests('GET /files/:id')).toHaveLength(1);
  });

  test('open offline in a job that was never opened online', async () => {
    await renderApp(phone, {signInAs: 'field'});
    await phone.setOffline(true);

    await pressButton(/Fit wall units/);
    await pressButton('Elevations.pdf');

    const [{path}] = device.fileSharer.openFile.mock.lastCall;
    expect(device.fileStore.files.get(path)).toBe('content');
  });

  test('are retried with the next refresh after a failure', async () => {
    phone.server.timeOutNext('GET /files/:id');
    await renderApp(phone, {signInAs: 'field'});
    expect(listStoredContents()).toEqual([]);

    await refreshJobs();

    expect(listStoredContents()).toEqual(['content']);
  });

  test('are deleted when their job leaves the list', async () => {
    await renderApp(phone, {signInAs: 'field'});

    job.status = 'cancelled';
    await refreshJobs();

    expect(listStoredContents()).toEqual([]);
  });
});

describe('reminders', () => {
  const getReminderTimes = () =>
    device.notifier.replaceReminders.mock.lastCall[0].map(({at}) =>
      new Date(at).toISOString(),
    );

  test('follow a job that is moved', async () => {
    await renderApp(phone, {signInAs: 'field'});

    job.start = '2027-01-11T18:00:00Z';
    await refreshJobs();

    expect(getReminderTimes()).toEqual(['2027-01-11T17:30:00.000Z']);
  });

  test("include the job's end only while its timer runs", async () => {
    await renderApp(phone, {signInAs: 'field', link: 'jobs/job'});
    await phone.setOffline(true);

    await pressButton('Start');
    expect(getReminderTimes()).toEqual(['2027-01-11T20:00:00.000Z']);
    await pressButton('Pause');

    expect(getReminderTimes()).not.toContain('2027-01-11T20:00:00.000Z');
  });

  test('are left alone while queued timer actions replay', async () => {
    await renderApp(phone, {signInAs: 'field', link: 'jobs/job'});
    await phone.setOffline(true);
    await pressButton('Start');
    await pressButton('Pause');
    phone.server.holdNextResponse('POST /time-entries/pause');
    device.notifier.replaceReminders.mockClear();

    await phone.setOffline(false);
    await advanceTime(100);

    expect(phone.server.getRequests('POST /time-entries/pause')).toHaveLength(
      1,
    );
    expect(device.notifier.replaceReminders).not.toHaveBeenCalled();
  });

  test('are scheduled again once notifications are allowed in Settings', async () => {
    device.notifier.getPermission.mockResolvedValue('denied');
    await renderApp(phone, {signInAs: 'field'});
    device.notifier.replaceReminders.mockClear();

    device.notifier.getPermission.mockResolvedValue('granted');
    act(() => setAppState('active'));
    await advanceTime(100);

    expect(getReminderTimes()).toEqual(['2027-01-11T16:30:00.000Z']);
  });
});
