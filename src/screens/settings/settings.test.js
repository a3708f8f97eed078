import {fireEvent, screen} from '@testing-library/react-native';
import {createProblem} from '../../../dev/jest/fakeRoutes';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const openAsAdmin = async (link, editDatabase = () => {}) => {
  const phone = createTestPhone();
  editDatabase(phone.server.db);
  await renderApp(phone, {signInAs: 'admin', link});
  return phone.server;
};

const findFelix = db => db.employees.find(({id}) => id === 'field');

describe('Settings', () => {
  test('is denied to an office user', async () => {
    await renderApp(createTestPhone(), {signInAs: 'office', link: 'settings'});

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  });

  test('says when email is not set up', async () => {
    await openAsAdmin('settings', db => (db.company.isEmailConfigured = false));

    expect(await screen.findByText('Email is not set up')).toBeOnTheScreen();
  });

  test('stores a tax percentage typed with a comma as a fraction', async () => {
    const server = await openAsAdmin('settings/company');

    await enterText('Default tax rate', '9,975');
    await pressButton('Save');

    expect(server.db.company.defaultTaxRate).toBe('0.09975');
  });

  test('switches the daily threshold off', async () => {
    const server = await openAsAdmin('settings/pay-rules');

    fireEvent.press(await screen.findByRole('switch'));
    await pressButton('Save');

    expect(server.db.company.overtimeDailyHours).toBeNull();
  });

  test('previews the current pay period for the chosen length', async () => {
    await openAsAdmin('settings/pay-rules');

    await pressByRole('radio', '1 week');

    expect(screen.getByText(/period is Jan 11 – 17\./)).toBeOnTheScreen();
  });
});

describe('Employees', () => {
  const fillNewEmployee = async () => {
    await pressButton('Add employee');
    await enterText('Name', 'Zoë Müller');
    await enterText('Email', 'zoe@example.com');
    await enterText('Hourly rate', '27,50');
    await pressButton('Add and invite');
  };

  test('lists a new employee after the save', async () => {
    await openAsAdmin('employees');

    await fillNewEmployee();

    expect(await screen.findByText('Field · $27.50 an hour')).toBeOnTheScreen();
  });

  test('explains an email that another employee has', async () => {
    const server = await openAsAdmin('employees');
    server.setRoute('POST /employees', () => {
      throw createProblem(409, 'email_taken', {
        errors: [{field: 'email', code: 'email_taken'}],
      });
    });

    await fillNewEmployee();

    expect(screen.getByText(/already has this email/)).toBeOnTheScreen();
  });

  test('dates a rate change from the start of the pay period', async () => {
    const server = await openAsAdmin('employees/field');

    await pressButton('Change rate');
    await enterText('Hourly rate', '32');
    await pressButton('Save');

    expect(findFelix(server.db)).toMatchObject({
      hourlyRate: '32',
      rateEffectiveDate: '2027-01-11',
    });
  });

  test('says how many jobs a deactivation cancels before it asks', async () => {
    const server = await openAsAdmin(
      'employees/field',
      db => (findFelix(db).futureAssignmentCount = 3),
    );

    await pressButton('More actions');
    await pressButton('Deactivate');

    expect(screen.getByText(/cancels 3 upcoming jobs/)).toBeOnTheScreen();
    expect(findFelix(server.db).active).toBe(true);
  });

  test('says when a deletion archived the employee instead', async () => {
    const server = await openAsAdmin('employees/field');
    server.setRoute('DELETE /employees/:id', () => ({outcome: 'archived'}));

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText(/Felix Grant was archived/)).toBeOnTheScreen();
  });
});

test('links a new employee to the sign-in id that their app shows', async () => {
  const server = await openAsAdmin('employees');
  await pressButton('Add employee');

  await enterText('Name', 'Jess Tran');
  await enterText('Email', 'jess@example.com');
  await enterText('Hourly rate', '30');
  await enterText('Sign-in id', 'entra-42');
  await pressButton('Add and invite');

  expect(server.db.employees.at(-1).authSubject).toBe('entra-42');
});

test('leads from an employee to their hours', async () => {
  const server = await openAsAdmin('employees/field');

  await pressButton('Hours and pay');

  const [request] = server.getRequests('GET /time-entries');
  expect(request.query.employeeId).toBe('field');
});

test('keeps a correction made after the response to Add was lost', async () => {
  const server = await openAsAdmin('employees');
  await pressButton('Add employee');
  await enterText('Name', 'Mei Chn');
  await enterText('Email', 'mei@example.com');
  await enterText('Hourly rate', '30');
  server.dropNextResponse('POST /employees');
  await pressButton('Add and invite');

  await enterText('Name', 'Mei Chen');
  await pressButton('Add and invite');

  expect(
    server.db.employees.filter(({name}) => name.startsWith('Mei')),
  ).toMatchObject([{name: 'Mei Chen'}]);
});
