import {act, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {buildUpdate} from '../../../dev/fakeServer/updates';
import {addOutboxFile} from '../../../dev/jest/fakeDevice';
import {renderApp} from '../../../dev/jest/renderApp';
import {enterText, pressButton} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const PHOTO_ROUTE = 'POST /updates/:id/photos';
const PHOTO_URLS = ['/files/first', '/files/second'];

let phone;
let server;
let device;

beforeEach(() => {
  phone = createTestPhone();
  ({server, device} = phone);
});

const startApp = (updates, link) => {
  server.db.updates = updates;
  server.db.jobs.push(buildJob({updates}));
  return renderApp(phone, {signInAs: 'field', link});
};

const openJob = (updates = []) => startApp(updates, 'jobs/job');

const openComposer = async () => {
  await openJob();
  await pressButton('Add update');
};

const choosePhotos = async count => {
  const files = Array.from({length: count}, (_, index) =>
    addOutboxFile(device, `${index}.jpg`),
  );
  device.photoPicker.pickPhotos.mockResolvedValue({status: 'picked', files});
  await pressButton('Choose photos');
};

const listOutboxPaths = () =>
  [...device.fileStore.files.keys()].filter(path => path.startsWith('outbox/'));

describe('the composer', () => {
  test('posts the text and photos to the job', async () => {
    await openComposer();
    await enterText('Update', 'Units are in');
    await choosePhotos(2);

    await pressButton('Post update');

    expect(server.db.updates).toMatchObject([
      {
        workOrderId: 'work-order-of-job',
        text: 'Units are in',
        photoUrls: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  test('needs text or a photo', async () => {
    await openComposer();

    await pressButton('Post update');

    expect(screen.getByText('Write something or add a photo.')).toBeVisible();
  });

  test('takes no more than 10 photos', async () => {
    await openComposer();
    await choosePhotos(9);

    await choosePhotos(1);

    expect(device.photoPicker.pickPhotos).toHaveBeenLastCalledWith({limit: 1});
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });

  test('links to Settings when the camera is denied', async () => {
    await openComposer();
    device.photoPicker.takePhoto.mockResolvedValue({
      status: 'denied',
      files: [],
    });

    await pressButton('Take photo');
    await pressButton('Open Settings');

    expect(
      screen.getByText(/allow Crewsquare to use the cam/),
    ).toBeOnTheScreen();
    expect(device.systemBrowser.openSettings).toHaveBeenCalled();
  });

  test('deletes the file of a removed photo', async () => {
    await openComposer();
    await choosePhotos(2);

    await pressButton('Remove photo 1');

    expect(listOutboxPaths()).toEqual(['outbox/1.jpg']);
  });

  test('deletes the files of a discarded update', async () => {
    await openComposer();
    await choosePhotos(2);

    await pressButton('Back');
    await pressButton('Discard');

    expect(listOutboxPaths()).toEqual([]);
  });
});

describe('a queued update', () => {
  const postOffline = async () => {
    await openComposer();
    await phone.setOffline(true);
    await choosePhotos(2);
    await pressButton('Post update');
  };

  test('shows at once, and keeps its files', async () => {
    await postOffline();

    expect(screen.getByText('Waiting to sync')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Photo 2 of 2'})).toBeVisible();
    expect(listOutboxPaths()).toHaveLength(2);
  });

  test('leaves the outbox once it is uploaded', async () => {
    await postOffline();

    await phone.setOffline(false);
    await advanceTime(1000);

    expect(server.getRequests(PHOTO_ROUTE)).toHaveLength(2);
    expect(listOutboxPaths()).toEqual([]);
  });

  test('shows its progress', async () => {
    await openComposer();
    await choosePhotos(1);
    server.holdNextResponse(PHOTO_ROUTE);
    await pressButton('Post update');

    await act(async () =>
      server.getRequests(PHOTO_ROUTE)[0].onUploadProgress({progress: 0.5}),
    );

    expect(await screen.findByText('Uploading 75%')).toBeVisible();
  });
});

describe('the feed', () => {
  test('shows photos offline that were never opened online', async () => {
    await startApp([buildUpdate({photoUrls: PHOTO_URLS})]);
    await phone.setOffline(true);

    await pressButton(/Fit wall units/);

    const uris = screen
      .UNSAFE_getAllByType(Image)
      .map(image => image.props.source.uri);
    expect(uris).toEqual([
      expect.stringContaining('downloads/first'),
      expect.stringContaining('downloads/second'),
    ]);
  });

  test('says how many photos have not arrived', async () => {
    await openJob([buildUpdate({photoUrls: PHOTO_URLS, photoCount: 3})]);

    expect(screen.getByText('1 photo still to upload')).toBeVisible();
  });

  test('pages through the photos in the viewer', async () => {
    await openJob([buildUpdate({photoUrls: PHOTO_URLS})]);
    await pressButton('Photo 2 of 2');

    await pressButton('Previous photo');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('zooms the viewer with a pinch', async () => {
    await openJob([buildUpdate({photoUrls: PHOTO_URLS})]);
    await pressButton('Photo 1 of 2');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('photo-pinch'), [
        {state: State.BEGAN},
        {state: State.ACTIVE, scale: 1},
        {state: State.ACTIVE, scale: 2},
        {state: State.END, scale: 2},
      ]),
    );

    expect(
      await screen.findByRole('button', {name: 'Zoom out'}),
    ).toBeOnTheScreen();
  });

  test('lets the author edit the text', async () => {
    await openJob([buildUpdate({authorId: 'field'})]);
    await pressButton(/^Actions for/);
    await pressButton('Edit text');

    await enterText('Update', 'Corrected');
    await pressButton('Save');

    expect(server.db.updates).toMatchObject([{text: 'Corrected'}]);
  });

  test('lets the author delete an update', async () => {
    await openJob([buildUpdate({authorId: 'field'})]);
    await pressButton(/^Actions for/);
    await pressButton('Delete');

    await pressButton('Delete');

    expect(server.db.updates).toEqual([]);
  });

  test('leads to the rest of a long feed', async () => {
    await openJob(
      Array.from({length: 10}, (_, index) => buildUpdate({id: `${index}`})),
    );
    server.db.updates = [buildUpdate({text: 'Not stored with the job'})];

    await pressButton('See all updates');

    expect(screen.getByText('Not stored with the job')).toBeVisible();
  });

  test('offers a field user no actions on another person’s update', async () => {
    await openJob([buildUpdate()]);

    expect(screen.getByText('The worktop arrives at 8.')).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Actions for/})).toBeNull();
  });
});
