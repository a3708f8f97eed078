import {setAppState} from '../../../dev/jest/appState';
import {
  advanceTime,
  createTestPhone,
  flushPromises,
  startSignedInStore,
  startStoreOn,
} from '../../../dev/jest/testPhone';
import {selectMe, selectSession} from '../slices/sessionSlice';
import {loadAccount, openLogin, signOut} from './session';

const getLoginParams = ({device}) =>
  new URL(device.systemBrowser.openUrl.mock.lastCall[0]).searchParams;

const resumeApp = async () => {
  setAppState('active');
  await flushPromises();
};

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

describe('sign-in', () => {
  test('loads the employee with the token from the PKCE exchange', async () => {
    const app = await startSignedInStore(phone);

    expect(app.select(selectSession).status).toBe('signedIn');
    expect(app.select(selectMe).name).toBe('Felix Grant');
  });

  test('keeps the token in the keychain only', async () => {
    await startSignedInStore(phone);

    const token = await phone.device.tokenStore.getToken();
    expect(phone.server.db.sessions).toHaveProperty(token);
    expect([...phone.device.keyValueStore.rows].join()).not.toContain(token);
  });

  test('completes when the login returns to a new process', async () => {
    const firstApp = await startStoreOn(phone);
    await firstApp.dispatch(openLogin());
    await firstApp.kill();
    phone.device.systemBrowser.getInitialUrl.mockResolvedValue(
      phone.buildLoginReturnUrl('field'),
    );

    const app = await startStoreOn(phone);

    expect(app.select(selectSession).status).toBe('signedIn');
  });

  test('refuses a return with another state', async () => {
    const app = await startStoreOn(phone);
    await app.dispatch(openLogin());

    phone.device.systemBrowser.emitUrl(
      `${phone.buildLoginReturnUrl('field')}x`,
    );
    await flushPromises();

    expect(app.select(selectSession).error.code).toBe('sign_in_failed');
    expect(phone.server.getRequests('POST /auth/token')).toHaveLength(0);
  });

  test('reports an unreachable API instead of opening the browser', async () => {
    const app = await startStoreOn(phone);
    await phone.setOffline(true);

    await app.dispatch(openLogin());

    expect(app.select(selectSession).error.code).toBe('offline');
    expect(phone.device.systemBrowser.openUrl).not.toHaveBeenCalled();
  });

  test('reports a timeout, and succeeds on retry', async () => {
    phone.server.timeOutNext('POST /auth/token');
    const app = await startSignedInStore(phone);
    expect(app.select(selectSession)).toMatchObject({
      status: 'signedOut',
      error: {code: 'timeout'},
    });

    await app.signIn('field');

    expect(app.select(selectSession).status).toBe('signedIn');
  });

  test('shows the sign-in id of an account with no employee', async () => {
    const app = await startSignedInStore(phone, 'new-hire');

    expect(app.select(selectSession)).toMatchObject({
      status: 'notLinked',
      unlinkedAccount: {authSubject: 'unlinked-subject'},
    });
  });

  test('signs in without a new login once the account is linked', async () => {
    const app = await startSignedInStore(phone, 'new-hire');
    const {employees} = phone.server.db;
    employees.push({...employees[0], id: 'new-hire'});

    await app.dispatch(loadAccount());

    expect(app.select(selectSession).status).toBe('signedIn');
  });

  test('tags crash reports with the employee id', async () => {
    await startSignedInStore(phone);

    expect(phone.device.crashReporter.setEmployeeId).toHaveBeenLastCalledWith(
      'field',
    );
  });
});

describe('a stored session', () => {
  test('resumes with no network', async () => {
    await (await startSignedInStore(phone)).kill();
    await phone.setOffline(true);

    const app = await startStoreOn(phone);

    expect(app.select(selectSession)).toMatchObject({
      status: 'signedIn',
      me: {id: 'field'},
      company: {timeZone: 'America/Los_Angeles'},
    });
  });

  test('survives a start on which the keychain cannot be read', async () => {
    await (await startSignedInStore(phone)).stop();
    phone.device.tokenStore.getToken.mockRejectedValueOnce(new Error('locked'));
    await (await startStoreOn(phone)).stop();

    const app = await startStoreOn(phone);

    expect(app.select(selectSession).status).toBe('signedIn');
  });

  test("is not resumed with another account's token", async () => {
    const firstApp = await startSignedInStore(phone);
    phone.server.db.sessions = {};
    await resumeApp();
    phone.server.holdNextResponse('GET /me');
    await firstApp.signIn('field2');
    await firstApp.kill();

    const app = await startStoreOn(phone);

    expect(app.select(selectSession).status).toBe('signedOut');
  });

  test('stores a renewed token', async () => {
    await startSignedInStore(phone);
    phone.server.db.sessions.renewed = {employeeId: 'field'};
    phone.server.responseHeaders = {'x-renewed-token': 'renewed'};

    await resumeApp();

    expect(await phone.device.tokenStore.getToken()).toBe('renewed');
  });

  test('ends on a 401, clearing the token', async () => {
    const app = await startSignedInStore(phone);
    phone.server.db.sessions = {};

    await resumeApp();

    expect(app.select(selectSession)).toMatchObject({
      status: 'signedOut',
      isExpired: true,
    });
    expect(await phone.device.tokenStore.getToken()).toBeNull();
  });

  test.each([
    ['unlinked', 'nobody', 'notLinked'],
    ['moved to another employee', 'field2', 'signedOut'],
  ])('ends when its sign-in id is %s', async (_name, employeeId, expected) => {
    const app = await startSignedInStore(phone);
    Object.values(phone.server.db.sessions)[0].employeeId = employeeId;

    await resumeApp();

    expect(app.select(selectSession).status).toBe(expected);
  });

  test('follows a change of role', async () => {
    const app = await startSignedInStore(phone);
    phone.server.db.employees.find(({id}) => id === 'field').role = 'office';

    phone.device.pushGateway.emitChange(['employees']);
    await advanceTime(1000);

    expect(app.select(selectMe).role).toBe('office');
  });
});

describe('sign-out', () => {
  test('ends the session on the server and on the phone', async () => {
    const app = await startSignedInStore(phone);

    await app.dispatch(signOut());
    await flushPromises();

    expect(phone.server.db.sessions).toEqual({});
    expect(await phone.device.tokenStore.getToken()).toBeNull();
    expect(phone.device.pushGateway.unregister).toHaveBeenCalled();
  });

  test('works offline', async () => {
    const app = await startSignedInStore(phone);
    await phone.setOffline(true);

    await app.dispatch(signOut());

    expect(app.select(selectSession).status).toBe('signedOut');
  });

  test('erases downloads and reminders, and keeps the outbox', async () => {
    const app = await startSignedInStore(phone);
    const {fileStore, notifier} = phone.device;
    fileStore.files.set('downloads/plan.pdf', '').set('outbox/photo.jpg', '');
    notifier.clearAll.mockClear();

    await app.dispatch(signOut());

    expect([...fileStore.files.keys()]).toEqual(['outbox/photo.jpg']);
    expect(notifier.clearAll).toHaveBeenCalled();
  });

  test('makes the next login ask who is signing in', async () => {
    const app = await startSignedInStore(phone);
    expect(getLoginParams(phone).has('prompt')).toBe(false);

    await app.dispatch(signOut());
    await app.dispatch(openLogin());

    expect(getLoginParams(phone).get('prompt')).toBe('login');
  });

  test('drops a response that arrives after it', async () => {
    const app = await startSignedInStore(phone);
    const releaseResponse = phone.server.holdNextResponse('GET /company');
    await resumeApp();

    await app.dispatch(signOut());
    releaseResponse();
    await flushPromises();

    expect(app.select(selectMe)).toBeNull();
  });
});
