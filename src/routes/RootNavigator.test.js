import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {buildJob} from '../../dev/fakeServer/jobs';
import {setAppState} from '../../dev/jest/appState';
import {renderApp} from '../../dev/jest/renderApp';
import {enterText, pressButton} from '../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../dev/jest/testPhone';

const NAME = 'Typed before the 401';

let phone;

beforeEach(() => {
  phone = createTestPhone();
});

afterEach(() => jest.restoreAllMocks());

const signIn = async employeeId => {
  await pressButton('Sign in with your company');
  await phone.completeLogin(employeeId);
  await advanceTime(1000);
};

const expireSession = async () => {
  phone.server.db.sessions = {};
  act(() => setAppState('active'));
  await advanceTime(1000);
};

describe('a form whose save gets a 401', () => {
  beforeEach(async () => {
    await renderApp(phone, {signInAs: 'admin', link: 'settings/company'});
    await enterText(/^Name/, NAME);
    phone.server.db.sessions = {};
    await pressButton('Save');
  });

  test('is hidden by Sign-in', () => {
    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(NAME)).toBeNull();
  });

  test('says to save again after the next sign-in', async () => {
    await signIn('admin');

    expect(screen.getByText(/Save it again/)).toBeOnTheScreen();
  });

  test('saves its input after the next sign-in', async () => {
    await signIn('admin');

    await pressButton('Save');

    expect(phone.server.db.company.name).toBe(NAME);
  });

  test('is gone for another account', async () => {
    await signIn('office');

    expect(
      screen.queryByDisplayValue(NAME, {includeHiddenElements: true}),
    ).toBeNull();
  });
});

describe('after a 401', () => {
  test('the next sign-in refreshes the open screen', async () => {
    await renderApp(phone, {signInAs: 'field'});
    await expireSession();
    phone.server.db.jobs.push(buildJob());

    await signIn('field');

    expect(screen.getByText('Fit wall units')).toBeOnTheScreen();
  });

  test('the hidden screens do not poll with another account’s token', async () => {
    await renderApp(phone, {signInAs: 'office'});
    await expireSession();
    phone.server.failNext('GET /me', {status: 500});
    await signIn('admin');
    const requestCount = phone.server.getRequests('GET /alerts').length;

    await advanceTime(120_000);

    expect(phone.server.getRequests('GET /alerts')).toHaveLength(requestCount);
  });

  test('the edit of an unsent contact keeps its input', async () => {
    await renderApp(phone, {signInAs: 'office', link: 'contacts'});
    await phone.setOffline(true);
    await pressButton('Add contact');
    await enterText('Name', 'Mei Chen');
    await pressButton('Save');
    await pressButton(/^Edit/);
    await enterText('Name', NAME);
    phone.server.db.sessions = {};
    await phone.setOffline(false);
    await signIn('office');

    await pressButton('Save');

    expect(phone.server.db.contacts).toMatchObject([{name: NAME}]);
  });

  test('a link waits for the next sign-in', async () => {
    await renderApp(phone, {signInAs: 'field'});
    await expireSession();
    await act(async () => phone.device.notifier.emitPress('time'));

    await signIn('field2');

    expect(screen.getByRole('tab', {name: 'Time'})).toBeSelected();
  });

  test('Android’s back button leaves the app, not the hidden screen', async () => {
    await renderApp(phone, {signInAs: 'field'});
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await expireSession();
    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });
});
