import {act, screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';
import {
  choosePhotos,
  listOutboxPaths,
  openComposer,
} from '../../../dev/jest/updateComposer';

const PHOTO_ROUTE = 'POST /updates/:id/photos';

let phone;
let server;
let device;

beforeEach(() => {
  phone = createTestPhone();
  ({server, device} = phone);
});

describe('the composer', () => {
  test('posts the text and photos to the job', async () => {
    await openComposer(phone);
    await enterText('Update', 'Units are in');
    await choosePhotos(phone, 2);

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
    await openComposer(phone);

    await pressButton('Post update');

    expect(screen.getByText('Write something or add a photo.')).toBeVisible();
  });

  test('does not post while a photo is being added', async () => {
    await openComposer(phone);
    await enterText('Update', 'Units are in');
    device.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await pressButton('Take photo');

    await pressButton('Post update');

    expect(server.db.updates).toEqual([]);
  });

  test('takes no more than 10 photos', async () => {
    await openComposer(phone);
    await choosePhotos(phone, 9);

    await choosePhotos(phone, 1);

    expect(device.photoPicker.pickPhotos).toHaveBeenLastCalledWith({limit: 1});
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });

  test('links to Settings when the camera is denied', async () => {
    await openComposer(phone);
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
    await openComposer(phone);
    await choosePhotos(phone, 2);

    await pressButton('Remove photo 1');

    expect(listOutboxPaths(phone)).toEqual(['outbox/1.jpg']);
  });

  test('deletes the files of a discarded update', async () => {
    await openComposer(phone);
    await choosePhotos(phone, 2);

    await pressButton('Back');
    await pressButton('Discard');

    expect(listOutboxPaths(phone)).toEqual([]);
  });
});

describe('a queued update', () => {
  const postOffline = async () => {
    await openComposer(phone);
    await phone.setOffline(true);
    await choosePhotos(phone, 2);
    await pressButton('Post update');
  };

  test('shows at once, and keeps its files', async () => {
    await postOffline();

    expect(screen.getByText('Waiting to sync')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Photo 2 of 2'})).toBeVisible();
    expect(listOutboxPaths(phone)).toHaveLength(2);
  });

  test('leaves the outbox once it is uploaded', async () => {
    await postOffline();

    await phone.setOffline(false);
    await advanceTime(1000);

    expect(server.getRequests(PHOTO_ROUTE)).toHaveLength(2);
    expect(listOutboxPaths(phone)).toEqual([]);
  });

  test('shows its progress', async () => {
    await openComposer(phone);
    await choosePhotos(phone, 1);
    server.holdNextResponse(PHOTO_ROUTE);
    await pressButton('Post update');

    await act(async () =>
      server.getRequests(PHOTO_ROUTE)[0].onUploadProgress({progress: 0.5}),
    );

    expect(await screen.findByText('Uploading 75%')).toBeVisible();
  });
});
