import {screen} from '@testing-library/react-native';
import {buildAssignment} from '../../../dev/fakeServer/schedule';
import {
  buildAttachment,
  buildWorkOrder,
} from '../../../dev/fakeServer/workOrders';
import {addOutboxFile} from '../../../dev/jest/fakeDevice';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const STEP = {id: 'step', text: 'Level the units', done: false};

const openWorkOrder = async (fields, assignments = []) => {
  const phone = createTestPhone();
  phone.server.db.workOrders.push(buildWorkOrder(fields));
  phone.server.db.attachments.push(buildAttachment());
  phone.server.db.assignments.push(...assignments);
  await renderApp(phone, {signInAs: 'office', link: 'work-orders/work-order'});
  await screen.findByText('Attachments');
  return phone;
};

test('shows each crew member’s hours', async () => {
  await openWorkOrder({
    crew: [
      {
        id: 'field',
        name: 'Felix Grant',
        assignedSeconds: 14400,
        workedSeconds: 5400,
      },
    ],
  });

  expect(screen.getByText('1h 30m worked · 4h assigned')).toBeOnTheScreen();
});

test('shows who is working on it now', async () => {
  await openWorkOrder({
    crew: [{id: 'field', name: 'Felix Grant', hasRunningTimer: true}],
  });

  expect(screen.getByText('Working')).toBeOnTheScreen();
});

test('shows who ticked a step and when', async () => {
  await openWorkOrder({
    checklist: [
      {
        ...STEP,
        done: true,
        doneBy: {name: 'Felix Grant'},
        doneAt: '2027-01-11T15:40:00Z',
      },
    ],
  });

  expect(screen.getByText('Felix Grant · Today, 7:40 AM')).toBeOnTheScreen();
});

test('shows the later of two offline ticks', async () => {
  const phone = await openWorkOrder({checklist: [STEP]});
  await phone.setOffline(true);

  await pressByRole('checkbox', /Level the units/);
  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  await pressByRole('checkbox', /Level the units/);

  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('opens the assign sheet on the work order', async () => {
  await openWorkOrder();

  await pressButton('Schedule');

  expect(screen.getByRole('checkbox', {name: /Felix Grant/})).toBeOnTheScreen();
});

test('lists only the assignments that have not ended', async () => {
  const ended = {
    id: 'ended',
    employeeName: 'Last Week',
    start: '2027-01-04T17:00:00Z',
    end: '2027-01-04T20:00:00Z',
  };

  await openWorkOrder({}, [buildAssignment(), buildAssignment(ended)]);

  expect(await screen.findByText('Felix Grant')).toBeOnTheScreen();
  expect(screen.queryByText('Last Week')).toBeNull();
});

test('reopens a finished work order', async () => {
  const {server} = await openWorkOrder({status: 'done'});

  await pressButton('Reopen');

  expect(server.db.workOrders[0].status).toBe('open');
});

test('frees the crew of a work order that was done early', async () => {
  const {server} = await openWorkOrder({status: 'done'}, [
    buildAssignment({id: 'started', start: '2027-01-11T15:00:00Z'}),
    buildAssignment({id: 'own'}),
    buildAssignment({id: 'colleague', employeeId: 'office'}),
  ]);

  await pressButton('Free up the crew');
  await pressButton('Cancel 2 assignments');

  expect(server.db.assignments.map(({status}) => status)).toEqual([
    'assigned',
    'cancelled',
    'cancelled',
  ]);
});

test('says how many jobs deleting cancels', async () => {
  await openWorkOrder({futureAssignmentCount: 1});

  await pressButton('More actions');
  await pressButton('Delete work order');

  expect(screen.getByText(/cancels 1 upcoming job and/)).toBeOnTheScreen();
});

test('opens an attachment in the system’s viewer', async () => {
  const {device} = await openWorkOrder();

  await pressButton(/Elevations.pdf/);

  expect(device.fileSharer.openFile).toHaveBeenCalledWith(
    expect.objectContaining({name: 'Elevations.pdf', type: 'application/pdf'}),
  );
});

test('keeps a photo attached offline until it can be uploaded', async () => {
  const phone = await openWorkOrder();
  phone.device.photoPicker.takePhoto.mockResolvedValue({
    status: 'picked',
    files: [addOutboxFile(phone.device, 'Wall.jpg')],
  });
  await phone.setOffline(true);
  await pressButton('Add attachment');
  await pressButton('Take photo');
  expect(screen.getByText('Uploads when you’re online')).toBeOnTheScreen();

  await phone.setOffline(false);

  expect(phone.server.db.attachments[1].fileName).toBe('Wall.jpg');
});
