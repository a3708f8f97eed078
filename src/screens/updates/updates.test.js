import {act, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {buildUpdate} from '../../../dev/fakeServer/updates';
import {renderApp} from '../../../dev/jest/renderApp';
import {enterText, pressButton} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const PHOTO_URLS = ['/files/first', '/files/second'];

let phone;
let server;

beforeEach(() => {
  phone = createTestPhone();
  ({server} = phone);
});

const startApp = (updates, link) => {
  server.db.updates = updates;
  server.db.jobs.push(buildJob({updates}));
  return renderApp(phone, {signInAs: 'field', link});
};

const openJob = (updates = []) => startApp(updates, 'jobs/job');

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
