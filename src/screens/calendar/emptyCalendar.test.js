import {screen} from '@testing-library/react-native';
import {buildProject} from '../../../dev/fakeServer/projects';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const openCalendar = async ({signInAs = 'office', projects = []} = {}) => {
  const phone = createTestPhone();
  phone.server.db.projects.push(...projects);
  await renderApp(phone, {signInAs});
};

test('leads a new company’s admin to the employee form', async () => {
  await openCalendar({signInAs: 'admin'});

  await pressButton(/^Add your crew/);

  expect(screen.getByText('New employee')).toBeVisible();
});

test('offers an office user no step that needs an admin', async () => {
  await openCalendar();

  expect(await screen.findByText('Add your clients')).toBeVisible();
  expect(screen.queryByText('Add your crew')).toBeNull();
});

test('adds the first work order to the only project', async () => {
  await openCalendar({projects: [buildProject()]});

  await pressButton(/^Add a work order/);

  expect(await screen.findByText('New work order')).toBeVisible();
});

test('drops the first steps once the company has had a work order', async () => {
  await openCalendar({projects: [buildProject({workOrderCount: 1})]});

  expect(await screen.findByText('Nothing to schedule')).toBeVisible();
});

test('starts a work order from the assign sheet', async () => {
  await openCalendar({projects: [buildProject()]});
  await pressButton('Assign a job');
  await pressButton(/^Work order, /);

  await pressButton('New work order');
  await pressByRole('radio', /^Alder Street kitchen/);

  expect(await screen.findByLabelText('Estimated hours')).toBeVisible();
  expect(screen.queryByText('Assign a job')).toBeNull();
});
