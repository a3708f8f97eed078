import {act, fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {Button, Screen, Text} from '~components';
import {ADMIN_ROLES, OFFICE_ROLES} from '~domain/roles';
import {renderApp} from '../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../dev/jest/renderScreen';
import {createTestPhone} from '../../dev/jest/testPhone';
import accountScreens from './screens/account';

const TABLET_WIDTH = 1180;

const defineScreen = (name, options) => ({
  name,
  path: name.toLowerCase(),
  component: ({navigation, route}) => (
    <Screen title={name}>
      <Text>{`${name} content ${route.params?.id ?? ''}`.trim()}</Text>
      <TextInput aria-label="Note" />
      <Button
        label={`Open from ${name}`}
        onPress={() => navigation.navigate('Detail', {id: '7'})}
      />
      <Button
        label={`Time from ${name}`}
        onPress={() => navigation.navigate('Time')}
      />
      <Button label={`Leave ${name}`} onPress={navigation.goBack} />
    </Screen>
  ),
  ...options,
});

const SCREENS = [
  ...accountScreens,
  defineScreen('Jobs', {useSubtitle: () => '2 jobs today'}),
  defineScreen('Time', {TabBarAccessory: () => <Text>Timer bar</Text>}),
  defineScreen('Calendar', {roles: OFFICE_ROLES}),
  defineScreen('Contacts', {roles: OFFICE_ROLES, detailRoute: 'Detail'}),
  defineScreen('Settings', {roles: ADMIN_ROLES}),
  defineScreen('Detail', {path: 'details/:id'}),
  defineScreen('Contact', {path: 'contacts/:id', tab: 'Contacts'}),
  defineScreen('Job', {path: 'jobs/:id', tab: 'Jobs'}),
];

const startApp = async options => {
  const phone = createTestPhone();
  await renderApp(phone, {screens: SCREENS, ...options});
  return phone;
};

const getTabLabels = () =>
  screen.queryAllByRole('tab').map(tab => tab.props.accessibilityLabel);

describe('tabs', () => {
  test.each([
    ['field', undefined, ['Jobs', 'Time', 'Me']],
    ['office', undefined, ['Calendar', 'Contacts', 'More']],
    ['office', TABLET_WIDTH, ['Calendar', 'Contacts', 'Jobs', 'Time', 'Me']],
    ['admin', 768, ['Calendar', 'Contacts', 'Jobs', 'Time', 'Me', 'Settings']],
  ])('%s at width %s sees %j', async (signInAs, width, expected) => {
    await startApp({signInAs, width});

    expect(getTabLabels()).toEqual(expected);
  });

  test('More opens a row and keeps the tab bar', async () => {
    await startApp({signInAs: 'office'});
    await pressByRole('tab', 'More');

    await pressButton(/2 jobs today/);

    expect(screen.getByText('Jobs content')).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'More'})).toBeSelected();
  });

  test('More leaves out what the role may not open', async () => {
    await startApp({signInAs: 'office'});

    await pressByRole('tab', 'More');

    expect(screen.getByText('My work')).toBeOnTheScreen();
    expect(screen.queryByText('Settings')).toBeNull();
  });

  test('a detail screen hides the tab bar until Back', async () => {
    await startApp({signInAs: 'field'});

    await pressButton('Open from Jobs');
    expect(getTabLabels()).toEqual([]);

    await pressButton('Back');
    expect(getTabLabels()).toHaveLength(3);
  });

  test('another tab’s screen opens in the current tab, and Back returns', async () => {
    await startApp({signInAs: 'field'});

    await pressButton('Time from Jobs');
    expect(screen.getByText('Time content')).toBeVisible();

    await pressButton('Back');
    expect(screen.getByText('Jobs content')).toBeVisible();
  });

  test('an accessory shows on every tab but its own', async () => {
    await startApp({signInAs: 'field'});
    expect(screen.getByText('Timer bar')).toBeOnTheScreen();

    await pressByRole('tab', 'Time');

    expect(screen.queryByText('Timer bar')).toBeNull();
  });
});

describe('links', () => {
  test('a link that started the app opens its screen', async () => {
    await startApp({signInAs: 'field', link: 'details/42'});

    expect(screen.getByText('Detail content 42')).toBeOnTheScreen();
  });

  test('a link to a tab selects that tab', async () => {
    await startApp({signInAs: 'field', link: 'time'});

    expect(screen.getByRole('tab', {name: 'Time'})).toBeSelected();
  });

  test.each([
    ['contacts/1', undefined, 'Contacts', 'Contacts content'],
    ['jobs/1', undefined, 'More', 'Jobs content'],
    ['jobs/1', TABLET_WIDTH, 'Jobs', 'Jobs content'],
  ])(
    'Back from the link %s at width %s leads to the list in %s',
    async (link, width, tabName, expectedText) => {
      await startApp({signInAs: 'office', link, width});

      await pressButton('Back');

      expect(screen.getByRole('tab', {name: tabName})).toBeSelected();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a link to a row of More selects More', async () => {
    await startApp({signInAs: 'office', link: 'time'});

    expect(screen.getByText('Time content')).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'More'})).toBeSelected();
  });

  test('a link that selects a tab hides the tab bar for a detail screen', async () => {
    await startApp({signInAs: 'office', link: 'jobs/1'});

    expect(getTabLabels()).toEqual([]);
  });

  test('a link keeps the screens that are open in its tab', async () => {
    const {device} = await startApp({signInAs: 'field', link: 'jobs/1'});
    fireEvent.changeText(screen.getByLabelText('Note'), 'Unsaved');
    await act(async () => device.notifier.emitPress('jobs/2'));
    expect(await screen.findByText('Job content 2')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  test('a link to the open screen does not open it again', async () => {
    const {device} = await startApp({signInAs: 'field', link: 'jobs/1'});
    await act(async () => device.notifier.emitPress('jobs/1'));

    await pressButton('Back');

    expect(screen.getByText('Jobs content')).toBeOnTheScreen();
  });

  test('a tapped notice opens its screen', async () => {
    const {device} = await startApp({signInAs: 'field'});

    await act(async () => device.notifier.emitPress('details/42'));

    expect(await screen.findByText('Detail content 42')).toBeOnTheScreen();
  });

  test('a link waits for sign-in', async () => {
    const phone = await startApp({link: 'details/42'});

    await pressButton('Sign in with your company');
    await phone.completeLogin('field');

    expect(await screen.findByText('Detail content 42')).toBeOnTheScreen();
  });

  test('a link to another role’s screen shows access denied', async () => {
    await startApp({signInAs: 'field', link: 'contacts'});

    expect(screen.getByText('Access denied')).toBeOnTheScreen();
    expect(screen.queryByText('Contacts content')).toBeNull();
  });

  test.each(['unknown', 'details/%E0%A4%A'])(
    'the link %s is refused',
    async link => {
      await startApp({signInAs: 'field', link});

      expect(screen.getByText('This link can’t be opened.')).toBeOnTheScreen();
    },
  );
});

describe('a list with a detail route', () => {
  test('shows the detail beside the list on a tablet', async () => {
    await startApp({signInAs: 'office', width: TABLET_WIDTH, link: 'contacts'});

    await pressButton('Open from Contacts');

    expect(screen.getByText('Contacts content')).toBeOnTheScreen();
    expect(screen.getByText('Detail content 7')).toBeOnTheScreen();
  });

  test('clears the selection when the detail goes back', async () => {
    await startApp({signInAs: 'office', width: TABLET_WIDTH, link: 'contacts'});
    await pressButton('Open from Contacts');

    await pressButton('Leave Detail');

    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  test('pushes the detail on a phone', async () => {
    await startApp({signInAs: 'office', link: 'contacts'});

    await pressButton('Open from Contacts');

    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  const error = new Error('render failed');
  const brokenScreen = defineScreen('Broken', {
    component: () => {
      throw error;
    },
  });
  const openBrokenScreen = () =>
    startApp({
      signInAs: 'field',
      link: 'broken',
      screens: [...SCREENS, brokenScreen],
    });

  // React logs the error that the boundary catches.
  let consoleSpy;
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleSpy.mockRestore());

  test('is reported', async () => {
    const {device} = await openBrokenScreen();

    expect(device.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  test('leaves a way back', async () => {
    await openBrokenScreen();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByText('Jobs content')).toBeOnTheScreen();
  });
});

test('the splash screen hides once the session is restored', async () => {
  const {device} = await startApp();

  expect(device.splashScreen.hide).toHaveBeenCalledTimes(1);
});
