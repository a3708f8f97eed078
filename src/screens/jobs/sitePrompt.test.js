import {act, screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {setAppState} from '../../../dev/jest/appState';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {createTestPhone, flushPromises} from '../../../dev/jest/testPhone';

const SITE = {lat: 45.52, lng: -122.68};
const AT_SITE = {...SITE, accuracy: 10};
const AT_GATE = {...AT_SITE, lat: 45.5217};
const IN_TOWN = {...AT_SITE, lat: 45.54};

let phone;
let geolocation;

beforeEach(() => {
  phone = createTestPhone();
  geolocation = phone.device.geolocation;
  phone.server.db.jobs.push(buildJob({workOrder: SITE}));
});

const moveTo = (...positions) =>
  positions.forEach(position => act(() => geolocation.emitPosition(position)));

const queryPrompt = () => screen.queryByText(/Start time\?/);

describe('on Jobs', () => {
  const openJobs = () => renderApp(phone, {signInAs: 'field'});

  test('starts the timer of the job at the site', async () => {
    await openJobs();
    await phone.setOffline(true);
    moveTo(AT_SITE);

    await pressButton('Start');

    expect(screen.getByRole('button', {name: /^Pause/})).toBeTruthy();
    expect(queryPrompt()).toBeNull();
  });

  test.each([
    ['beyond 150 m', AT_GATE],
    ['with a coarse fix', {...AT_SITE, accuracy: 500}],
  ])('is skipped %s', async (_name, position) => {
    await openJobs();

    moveTo(position);

    expect(queryPrompt()).toBeNull();
  });

  test("is skipped for tomorrow's job", async () => {
    Object.assign(phone.server.db.jobs[0], {
      start: '2027-01-12T17:00:00Z',
      end: '2027-01-12T20:00:00Z',
    });
    await openJobs();

    moveTo(AT_SITE);

    expect(queryPrompt()).toBeNull();
  });

  test('is not repeated when the fix drifts out and back', async () => {
    await openJobs();
    moveTo(AT_SITE);
    await pressButton('Not now');

    moveTo(AT_GATE, AT_SITE);

    expect(queryPrompt()).toBeNull();
  });

  test('is not repeated after a restart', async () => {
    const view = await openJobs();
    moveTo(AT_SITE);
    await pressButton('Not now');
    view.unmount();
    await flushPromises();

    await renderApp(phone);
    moveTo(AT_SITE);

    expect(queryPrompt()).toBeNull();
  });

  test('returns with the next arrival', async () => {
    await openJobs();
    moveTo(AT_SITE);
    await pressButton('Not now');

    moveTo(IN_TOWN, AT_SITE);

    expect(queryPrompt()).toBeTruthy();
  });

  test('stops following the position in the background', async () => {
    const stopWatching = jest.fn();
    geolocation.watchPosition.mockReturnValue(stopWatching);
    await openJobs();

    act(() => setAppState('background'));
    await flushPromises();

    expect(stopWatching).toHaveBeenCalled();
  });

  test('stops following the position when the session ends', async () => {
    const stopWatching = jest.fn();
    geolocation.watchPosition.mockReturnValue(stopWatching);
    await openJobs();

    phone.server.db.sessions = {};
    act(() => setAppState('active'));
    await flushPromises();

    expect(stopWatching).toHaveBeenCalled();
  });
});

describe('on Job Detail', () => {
  const openJob = () => renderApp(phone, {signInAs: 'field', link: 'jobs/job'});

  test('shows once the permission has been asked for and granted', async () => {
    geolocation.getPermission.mockResolvedValue('undetermined');
    await openJob();

    moveTo(AT_SITE);

    expect(geolocation.requestPermission).toHaveBeenCalledTimes(1);
    expect(queryPrompt()).toBeTruthy();
  });

  test('is not repeated by a pause', async () => {
    await openJob();
    await phone.setOffline(true);
    moveTo(AT_SITE);
    await pressButton('Start');

    await pressButton('Pause');

    expect(queryPrompt()).toBeNull();
  });

  test('is skipped when the permission is denied, and Start still works', async () => {
    geolocation.getPermission.mockResolvedValue('denied');
    await openJob();
    await phone.setOffline(true);
    moveTo(AT_SITE);
    expect(queryPrompt()).toBeNull();

    await pressButton('Start');

    expect(screen.getByRole('button', {name: 'Pause'})).toBeTruthy();
  });
});
