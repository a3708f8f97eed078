import {act, screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const SITE = {lat: 45.52, lng: -122.68};
const ACKNOWLEDGE_ROUTE = 'POST /assignments/:id/acknowledge';
const SITE_LOCATION_ROUTE = 'PUT /work-orders/:id/site-location';

let phone;
let server;
let device;

beforeEach(() => {
  phone = createTestPhone();
  ({server, device} = phone);
});

const openJob = async fields => {
  const job = buildJob(fields);
  server.db.jobs.push(job);
  await renderApp(phone, {signInAs: 'field', link: 'jobs/job'});
  return job;
};

describe('contacts', () => {
  test('calls the client', async () => {
    await openJob();

    await pressButton('Call client');

    expect(device.systemBrowser.openUrl).toHaveBeenLastCalledWith(
      'tel:5035550142',
    );
  });

  test('offers no call to a client with no phone number', async () => {
    await openJob({client: {name: 'Dana Whitfield', phone: ''}});

    expect(screen.getByText('Dana Whitfield')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Call client'})).toBeNull();
  });

  test('calls a member of the crew', async () => {
    await openJob({
      crew: [{id: 'jess', name: 'Jess Tran', phone: '+1 555 01'}],
    });

    await pressButton('Call Jess Tran');

    expect(device.systemBrowser.openUrl).toHaveBeenLastCalledWith(
      'tel:+155501',
    );
  });
});

describe('the site', () => {
  test('is shown on the map', async () => {
    await openJob({workOrder: SITE});

    expect(screen.getByTestId('work-site-map').props).toMatchObject(SITE);
  });

  test('opens in the maps app when the map is not configured', async () => {
    device.WorkSiteMap = null;
    await openJob({workOrder: SITE});

    await pressButton('Open in maps');

    expect(device.systemBrowser.openMap).toHaveBeenCalledWith({
      address: '418 Alder St, Portland',
      ...SITE,
    });
  });
});

describe('saving the site location', () => {
  const saveLocation = async () => {
    await pressButton(/Save site location/);
    await pressButton('Save location');
  };

  beforeEach(async () => {
    server.setRoute(SITE_LOCATION_ROUTE, () => ({}));
    device.geolocation.getCurrentPosition.mockResolvedValue({
      ...SITE,
      accuracy: 12,
    });
    await openJob();
  });

  test('shows the map at once offline, and sends the location later', async () => {
    await phone.setOffline(true);

    await saveLocation();
    expect(screen.getByTestId('work-site-map').props).toMatchObject(SITE);
    await phone.setOffline(false);

    expect(server.getRequests(SITE_LOCATION_ROUTE)).toMatchObject([
      {body: SITE},
    ]);
  });

  test('refuses a coarse fix', async () => {
    device.geolocation.getCurrentPosition.mockResolvedValue({
      ...SITE,
      accuracy: 900,
    });

    await saveLocation();

    expect(screen.getByText(/can’t tell exactly where you are/)).toBeTruthy();
    expect(server.getRequests(SITE_LOCATION_ROUTE)).toEqual([]);
  });

  test('links to Settings when the permission is denied', async () => {
    device.geolocation.requestPermission.mockResolvedValue('denied');

    await saveLocation();
    await pressButton('Open Settings');

    expect(device.systemBrowser.openSettings).toHaveBeenCalled();
  });
});

describe('an acknowledgement made offline', () => {
  let job;

  beforeEach(async () => {
    job = await openJob({status: 'assigned'});
    await phone.setOffline(true);
    await pressButton('Acknowledge');
  });

  test('shows at once', () => {
    expect(screen.queryByRole('button', {name: 'Acknowledge'})).toBeNull();
  });

  test('is sent with the version that was on screen', async () => {
    await phone.setOffline(false);

    expect(server.getRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([
      {body: {version: 1}},
    ]);
  });

  test('does not cover a change made in the meantime', async () => {
    job.version = 2;
    server.holdNextResponse(ACKNOWLEDGE_ROUTE);

    await phone.setOffline(false);

    expect(await screen.findByText(/This job changed/)).toBeTruthy();
  });
});

test('says that a done job is done', async () => {
  await openJob({workOrder: {status: 'done'}});

  expect(screen.getByText('This job is marked done.')).toBeTruthy();
});

test('says so when the open job is cancelled', async () => {
  const job = await openJob();

  job.status = 'cancelled';
  act(() => device.pushGateway.emitChange(['jobs']));

  expect(await screen.findByText('This job was cancelled')).toBeVisible();
});

test('leads from a cancelled job to the other jobs', async () => {
  await openJob({status: 'cancelled'});

  await pressButton('See my jobs');

  expect(screen.getByText('No jobs assigned.')).toBeVisible();
});

test('acknowledges a new job when its timer starts', async () => {
  await openJob({status: 'assigned'});

  await pressButton('Start');

  expect(server.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
});

test('opens from a notification that starts the app', async () => {
  server.db.jobs.push(buildJob());
  device.notifier.getInitialLink.mockResolvedValue('jobs/job');

  await renderApp(phone, {signInAs: 'field'});

  expect(await screen.findByText('Side gate code 4417.')).toBeVisible();
});
