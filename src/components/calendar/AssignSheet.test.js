import {act, screen} from '@testing-library/react-native';
import range from 'lodash-es/range';
import {buildAssignment} from '../../../dev/fakeServer/schedule';
import {buildWorkOrder} from '../../../dev/fakeServer/workOrders';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pickInstant,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const CREATE_ROUTE = 'POST /assignment-batches';

let phone;
let db;

beforeEach(async () => {
  phone = createTestPhone();
  db = phone.server.db;
  db.workOrders.push(buildWorkOrder());
  db.assignments.push(buildAssignment({workOrderId: 'doors'}));
  await renderApp(phone, {signInAs: 'office'});
});

const listBodies = () =>
  phone.server.getRequests(CREATE_ROUTE).map(request => request.body);
const pickEmployee = name => pressByRole('checkbox', new RegExp(name));

const openFromToSchedule = async () => {
  await pressButton('To schedule · 1');
  await pressButton(/Fit wall units/);
};

const pickWorkOrder = async () => {
  await pressButton(/^Work order, /);
  await pressByRole('radio', /Fit wall units/);
};

test('takes its window from the work order’s plan', async () => {
  await openFromToSchedule();
  await pickEmployee('Farah');

  await pressButton('Assign');

  expect(listBodies()[0].assignments).toMatchObject([
    {
      employeeId: 'field2',
      start: '2027-01-12T16:00:00Z',
      end: '2027-01-12T20:00:00Z',
    },
  ]);
});

test('takes the person and start from an empty slot, and the length from the work order', async () => {
  await pressButton('Assign Farah Idris at 1:00 PM');
  await pickWorkOrder();

  await pressButton('Assign');

  expect(listBodies()[0].assignments).toMatchObject([
    {
      employeeId: 'field2',
      start: '2027-01-11T21:00:00Z',
      end: '2027-01-12T01:00:00Z',
    },
  ]);
});

test('keeps a time that was set before the work order', async () => {
  await pressButton('Assign a job');
  await pickInstant(/^To, /, '2027-01-11T18:00:00Z');

  await pickWorkOrder();

  expect(screen.getByRole('button', {name: 'To, 10:00 AM'})).toBeVisible();
});

test('asks for a work order and a person', async () => {
  await pressButton('Assign a job');

  await pressButton('Assign');

  expect(screen.getByText('Choose a work order.')).toBeVisible();
  expect(screen.getByText('Choose who does the job.')).toBeVisible();
});

test('offers an overnight window as two assignments', async () => {
  await openFromToSchedule();
  await pickEmployee('Farah');
  await pickInstant(/^From, /, '2027-01-12T06:00:00Z');

  await pressButton('Assign as two');

  expect(listBodies()[0].assignments).toMatchObject([
    {start: '2027-01-13T06:00:00Z', end: '2027-01-13T08:00:00Z'},
    {start: '2027-01-13T08:00:00Z', end: '2027-01-13T10:00:00Z'},
  ]);
});

test('says when a choice would cause overtime', async () => {
  const availability = {
    employeeId: 'field',
    name: 'Felix Grant',
    status: 'free',
    conflicts: [],
  };
  phone.server.setRoute('POST /availability', () => ({
    items: [
      {...availability, weekSeconds: 38 * 3600, addedOvertimeSeconds: 2 * 3600},
    ],
  }));
  await openFromToSchedule();

  await pickEmployee('38h this week');

  expect(
    screen.getByText('This adds overtime: 2h for Felix.'),
  ).toBeOnTheScreen();
});

test('asks for confirmation when another scheduler booked the person a moment earlier', async () => {
  await openFromToSchedule();
  await pickEmployee('Felix');
  phone.server.failNext(CREATE_ROUTE, {
    status: 409,
    code: 'assignment_overlap',
    conflicts: [buildAssignment()],
  });

  await pressButton('Assign');
  expect(
    screen.getByText('Felix is already on Hang doors, 9:00 AM – 12:00 PM.'),
  ).toBeOnTheScreen();
  await pressButton('Assign anyway');

  expect(listBodies().map(body => body.confirmOverlap)).toEqual([false, true]);
});

test('warns of an overlap offline, from the loaded calendar', async () => {
  await phone.setOffline(true);

  await pressButton('Assign Felix Grant at 11:00 AM');

  expect(screen.getByText(/^Felix is already on Hang doors/)).toBeOnTheScreen();
});

test('shows an assignment made offline at once, and sends it on reconnection', async () => {
  await phone.setOffline(true);
  await pressButton('Assign Farah Idris at 1:00 PM');
  await pickWorkOrder();
  await pressButton('Assign');
  expect(
    screen.getByLabelText(/^Fit wall units, Farah.*Waiting to sync$/),
  ).toBeVisible();

  await phone.setOffline(false);
  await advanceTime(1000);

  expect(
    screen.getByLabelText(/^Fit wall units, Farah.*Delivered$/),
  ).toBeVisible();
});

test('keeps someone who was found by a search at the top of the crew', async () => {
  db.employees.push(
    ...range(12).map(index => ({
      id: `${index}`,
      name: `Fitter ${index}`,
      role: 'field',
      active: true,
    })),
  );
  await openFromToSchedule();
  await enterText('Search people', 'fitter 11');
  await pickEmployee('Fitter 11');

  await enterText('Search people', '');

  expect(
    screen.getAllByRole('checkbox', {name: /Fitter|Farah|Felix/})[0],
  ).toHaveTextContent(/Fitter 11/);
});

test('searches a long To schedule list', async () => {
  db.workOrders.push(
    ...range(9).map(index =>
      buildWorkOrder({id: `${index}`, title: `Snag ${index}`}),
    ),
  );
  await act(async () => phone.device.pushGateway.emitChange(['workOrders']));
  await pressButton('To schedule · 10');

  await enterText('Search work orders', 'snag 7');

  expect(screen.getAllByText(/^Snag/)).toHaveLength(1);
});
