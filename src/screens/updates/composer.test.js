import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {addOutboxFile} from '../../../dev/jest/fakeDevice';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const PHOTO_ROUTE = 'POST /updates/:id/photos';

let phone;
let server;
let device;

beforeEach(() => {
  phone = createTestPhone();
  ({server, device} = phone);
});

const openComposer = async () => {
  server.db.jobs.push(buildJob());
  await renderApp(phone, {signInAs: 'field', link: 'jobs/job'});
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

  test('does not post while a photo is being added', async () => {
    await openComposer();
    await enterText('Update', 'Units are in');
    device.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await pressButton('Take photo');

    await pressButton('Post update');

    expect(server.db.updates).toEqual([]);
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

describe('a draft', () => {
  const DRAFT_BAR = 'Unfinished update';

  const restartApp = async options => {
    const {rows} = device.keyValueStore;
    await advanceTime(100);
    const storedRows = [...rows];
    screen.unmount();
    await advanceTime(100);
    storedRows.forEach(([key, value]) => rows.set(key, value));
    await renderApp(phone, options);
  };

  beforeEach(async () => {
    await openComposer();
    await enterText('Update', 'Units are in');
    await choosePhotos(2);
  });

  test('is posted with its text and photos after the app was killed', async () => {
    await restartApp();
    await pressButton(DRAFT_BAR);

    await pressButton('Post update');

    expect(server.db.updates).toMatchObject([
      {
        text: 'Units are in',
        photoUrls: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  test('is not offered again once posted', async () => {
    await restartApp();
    await pressButton(DRAFT_BAR);
    await pressButton('Post update');

    await restartApp();

    expect(screen.queryByText(DRAFT_BAR)).toBeNull();
  });

  test('leaves the disk once queued, even while Android pauses timers', async () => {
    const {rows} = device.keyValueStore;
    await phone.setOffline(true);

    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: 'Post update'})),
    );

    expect(rows.get('crewsquare:pendingActions')).toContain('Units are in');
    expect(rows.get('crewsquare:drafts')).not.toContain('Units are in');
  });

  test('is deleted with its files on Discard', async () => {
    await restartApp();
    await pressButton(DRAFT_BAR);
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.queryByText(DRAFT_BAR)).toBeNull();
    expect(listOutboxPaths()).toEqual([]);
  });

  test('leaves its first composer once it is posted from another tab', async () => {
    await act(async () => device.notifier.emitPress('time'));
    await pressButton(DRAFT_BAR);
    await pressButton('Post update');

    await pressByRole('tab', 'Jobs');

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('');
  });

  test('does not fill the composer of another job', async () => {
    server.db.jobs.push(buildJob({id: 'other'}));
    await restartApp({link: 'jobs/other'});

    await pressButton('Add update');

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('');
  });

  test('is not offered to another account', async () => {
    await restartApp({signInAs: 'field2'});

    expect(screen.queryByText(DRAFT_BAR)).toBeNull();
  });

  test('does not fill the composer of another account', async () => {
    await restartApp({signInAs: 'field2', link: 'jobs/job'});

    await pressButton('Add update');

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('');
  });

  test('keeps its files while another account is signed in', async () => {
    await restartApp({signInAs: 'field2'});

    expect(listOutboxPaths()).toHaveLength(2);
  });

  test('returns after a sign-out', async () => {
    await restartApp({link: 'me'});
    await pressButton('Sign out');
    await pressButton('Sign in with your company');
    await phone.completeLogin('field');

    await pressButton(DRAFT_BAR);

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('Units are in');
  });

  test('keeps its files while the drafts are unreadable', async () => {
    const {getItem, rows} = device.keyValueStore;
    getItem.mockImplementation(async key => {
      if (key === 'crewsquare:drafts') {
        throw new Error(`Failed to read ${key}`);
      }
      return rows.get(key) ?? null;
    });

    await restartApp();

    expect(listOutboxPaths()).toHaveLength(2);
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
