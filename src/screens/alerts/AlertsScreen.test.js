import {act, screen} from '@testing-library/react-native';
import range from 'lodash-es/range';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const LATE_START = {
  id: 'not_started:1',
  type: 'not_started',
  recordId: '1',
  subject: 'Felix Grant',
  context: 'Hang doors',
  at: '2027-01-11T15:00:00Z',
  phone: '503-555-0103',
};

const openAlerts = async alerts => {
  const phone = createTestPhone();
  phone.server.db.alerts = alerts;
  await renderApp(phone, {signInAs: 'office', link: 'alerts'});
  return phone;
};

describe('Needs attention', () => {
  test('describes a late start in the company’s time zone', async () => {
    await openAlerts([LATE_START]);

    expect(
      await screen.findByText('Due at 7:00 AM · Hang doors'),
    ).toBeOnTheScreen();
  });

  test('calls the employee from the row', async () => {
    const {device} = await openAlerts([LATE_START]);

    await pressButton('Call Felix Grant');

    expect(device.systemBrowser.openUrl).toHaveBeenCalledWith('tel:5035550103');
  });

  test('drops a row once its cause is fixed', async () => {
    const {device, server} = await openAlerts([LATE_START]);
    await screen.findByText('Felix Grant');

    server.db.alerts = [];
    act(() => device.pushGateway.emitChange(['timeEntries']));
    await advanceTime(5_000);

    expect(screen.getByText('Nothing needs you right now')).toBeOnTheScreen();
  });

  test('shows an alert that arises from time passing', async () => {
    const {server} = await openAlerts([]);
    await screen.findByText('All clear');

    server.db.alerts = [LATE_START];
    await advanceTime(61_000);

    expect(screen.getByText('1 thing to look at')).toBeOnTheScreen();
  });
});

describe('a long list', () => {
  const lateStarts = range(20).map(index => ({...LATE_START, id: `${index}`}));
  const unscheduled = {
    ...LATE_START,
    type: 'unscheduled',
    subject: 'Fit blinds',
  };

  test('narrows to one type', async () => {
    await openAlerts([...lateStarts, unscheduled]);

    await pressByRole('radio', 'No crew 1');

    expect(await screen.findByText('Fit blinds')).toBeOnTheScreen();
    expect(screen.queryByText('Felix Grant')).toBeNull();
  });

  test('shows every type again once the chosen one is fixed', async () => {
    const {device, server} = await openAlerts([...lateStarts, unscheduled]);
    await pressByRole('radio', 'No crew 1');

    server.db.alerts = lateStarts;
    act(() => device.pushGateway.emitChange(['workOrders']));
    await advanceTime(1000);

    expect(screen.getByRole('radio', {name: 'All'})).toBeChecked();
  });
});
