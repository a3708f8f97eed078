import {fireEvent, screen} from '@testing-library/react-native';
import {buildProject} from '../../../dev/fakeServer/projects';
import {buildAssignment} from '../../../dev/fakeServer/schedule';
import {
  buildAttachment,
  buildWorkOrder,
} from '../../../dev/fakeServer/workOrders';
import {addOutboxFile} from '../../../dev/jest/fakeDevice';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pickInstant,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const SITE = {address: '418 Alder St, Portland', lat: 45.5191, lng: -122.6757};

const openNewForm = async () => {
  const phone = createTestPhone();
  phone.server.db.projects.push(buildProject({defaultSite: SITE}));
  await renderApp(phone, {signInAs: 'office', link: 'projects/project'});
  await pressByRole('radio', 'Work orders');
  await pressButton('Add work order');
  await enterText('Title', 'Worktop');
  return phone;
};

const openEditForm = async (assignments = []) => {
  const phone = createTestPhone();
  phone.server.db.assignments.push(...assignments);
  phone.server.db.workOrders.push(buildWorkOrder(SITE));
  phone.server.db.attachments.push(buildAttachment());
  await renderApp(phone, {signInAs: 'office', link: 'work-orders/work-order'});
  await pressButton('More actions');
  await pressButton('Edit work order');
  return phone;
};

const saveWorkOrder = async phone => {
  await pressButton('Save');
  return phone.server.db.workOrders[0];
};

const pickFile = async ({device}, size = 1000) => {
  const file = {...addOutboxFile(device, 'Plan.pdf', 'application/pdf'), size};
  device.documentPicker.pickFiles.mockResolvedValue({
    status: 'picked',
    files: [file],
  });
  await pressButton('Add attachment');
  await pressButton('Choose files');
  return file;
};

test('defaults to tomorrow’s working day at the project’s site', async () => {
  const actual = await saveWorkOrder(await openNewForm());

  expect(actual).toMatchObject({
    ...SITE,
    plannedStart: '2027-01-12T16:00:00Z',
    plannedEnd: '2027-01-13T00:00:00Z',
    estimatedHours: 8,
  });
});

test('refuses a planned end at the planned start', async () => {
  const phone = await openNewForm();

  await pickInstant(/^Planned end time/, '2027-01-12T16:00:00Z');

  expect(await saveWorkOrder(phone)).toBeUndefined();
  expect(screen.getByText(/after the start/)).toBeOnTheScreen();
});

test('saves the checklist without its blank steps', async () => {
  const phone = await openNewForm();

  await pressButton('Add step');
  await enterText('Step 1', ' Seal the joints ');
  await pressButton('Add step');

  expect((await saveWorkOrder(phone)).checklist).toEqual([
    {id: expect.any(String), text: 'Seal the joints'},
  ]);
});

test('keeps what was typed after a save whose answer was lost', async () => {
  const phone = await openNewForm();
  phone.server.dropNextResponse('POST /work-orders');
  await saveWorkOrder(phone);

  await enterText('Instructions', 'Side gate code 4417.');
  await saveWorkOrder(phone);

  expect(phone.server.db.workOrders).toMatchObject([
    {instructions: 'Side gate code 4417.'},
  ]);
});

describe('site', () => {
  test('drops carried-over coordinates at another address', async () => {
    const phone = await openNewForm();

    await enterText('Address', '7 Elm Ct');

    expect(await saveWorkOrder(phone)).toMatchObject({lat: null, lng: null});
  });

  test('keeps a saved pin when the address is corrected, with a reminder', async () => {
    const phone = await openEditForm();

    await enterText('Address', '418 Alder Street, Portland');

    expect(screen.getByText(/The address changed/)).toBeOnTheScreen();
    expect((await saveWorkOrder(phone)).lat).toBe(SITE.lat);
  });

  test('takes the phone’s position', async () => {
    const phone = await openNewForm();
    phone.device.geolocation.getCurrentPosition.mockResolvedValue({
      lat: 40.7,
      lng: -74,
      accuracy: 12,
    });

    await pressButton('Use my location');

    expect(await saveWorkOrder(phone)).toMatchObject({lat: 40.7, lng: -74});
  });

  test('takes a pin from the map', async () => {
    const phone = await openNewForm();

    await pressButton('Pin on map');
    fireEvent(screen.getAllByTestId('work-site-map').at(-1), 'pickLocation', {
      lat: 40.7,
      lng: -74,
    });
    await pressButton('Use this pin');

    expect(await saveWorkOrder(phone)).toMatchObject({lat: 40.7, lng: -74});
  });

  test('refuses text that holds no coordinates', async () => {
    const phone = await openNewForm();

    await enterText('Site location', 'behind the bakery');

    expect(await saveWorkOrder(phone)).toBeUndefined();
    expect(screen.getByText(/Enter latitude and longitude/)).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  test('uploads a picked file to the saved work order', async () => {
    const phone = await openNewForm();
    await pickFile(phone);

    const {id} = await saveWorkOrder(phone);

    expect(phone.server.db.attachments).toMatchObject([
      {workOrderId: id, fileName: 'Plan.pdf'},
    ]);
  });

  test('refuses a file over 25 MB when it is picked', async () => {
    await pickFile(await openNewForm(), 25 * 1024 * 1024 + 1);

    expect(
      screen.getByText('Files over 25 MB can’t be attached: Plan.pdf.'),
    ).toBeOnTheScreen();
  });

  test('deletes the phone’s copy when the form is discarded', async () => {
    const phone = await openNewForm();
    const {path} = await pickFile(phone);

    await pressButton('Back');
    await pressButton('Discard');

    expect(phone.device.fileStore.files.has(path)).toBe(false);
  });

  test('removes only the attachment that the user removed', async () => {
    const phone = await openEditForm();
    const {db} = phone.server;
    await pressButton('Remove Elevations.pdf');
    db.attachments.push(buildAttachment({id: 'added-meanwhile'}));

    await saveWorkOrder(phone);

    expect(db.attachments.map(({id}) => id)).toEqual(['added-meanwhile']);
  });

  test('links to Settings when the photo library is denied', async () => {
    const {device} = await openNewForm();
    device.photoPicker.pickPhotos.mockResolvedValue({
      status: 'denied',
      files: [],
    });
    await pressButton('Add attachment');
    await pressButton('Choose photos');

    await pressButton('Open Settings');

    expect(device.systemBrowser.openSettings).toHaveBeenCalled();
  });

  test('explains a denied camera', async () => {
    const {device} = await openNewForm();
    device.photoPicker.takePhoto.mockResolvedValue({
      status: 'denied',
      files: [],
    });

    await pressButton('Add attachment');
    await pressButton('Take photo');

    expect(screen.getByText(/Allow access to your camera/)).toBeOnTheScreen();
  });
});

describe('a scheduled work order', () => {
  const savePlannedStart = async (name, instant) => {
    const phone = await openEditForm([
      buildAssignment({
        start: '2027-01-12T16:00:00Z',
        end: '2027-01-12T20:00:00Z',
      }),
    ]);
    await pickInstant(name, instant);
    await pressButton('Save');
    return phone.server.db;
  };

  test('offers to move the crew to its new day', async () => {
    const db = await savePlannedStart(
      /^Planned start date/,
      '2027-01-19T20:00:00Z',
    );

    await pressButton('Move 1 assignment');

    expect(db.assignments[0].start).toBe('2027-01-19T16:00:00Z');
  });

  test('closes its form at once when the day stays the same', async () => {
    await savePlannedStart(/^Planned start time/, '2027-01-12T17:00:00Z');

    expect(screen.queryByText('Edit work order')).toBeNull();
  });
});
