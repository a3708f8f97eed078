import {fireEvent, screen} from '@testing-library/react-native';
import {buildProject} from '../../../dev/fakeServer/projects';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const PROJECTS = [
  buildProject(),
  buildProject({id: 'stairs', name: 'Birch Lane staircase', status: 'on_hold'}),
  buildProject({
    id: 'porch',
    name: 'Old porch',
    archivedAt: '2027-01-04T16:00:00Z',
  }),
];

const openProjects = async (projects, signInAs = 'office') => {
  const phone = createTestPhone();
  phone.server.db.projects.push(...projects);
  await renderApp(phone, {signInAs, link: 'projects'});
};

test('filters by a status chip that shows its count', async () => {
  await openProjects(PROJECTS);

  await pressByRole('radio', 'On hold 1');

  expect(screen.getByText('Birch Lane staircase')).toBeOnTheScreen();
  expect(screen.queryByText('Alder Street kitchen')).toBeNull();
});

test('lists archived projects only under their chip', async () => {
  await openProjects(PROJECTS);
  expect(screen.queryByText('Old porch')).toBeNull();

  await pressByRole('radio', 'Archived');

  expect(screen.getByText('Old porch')).toBeOnTheScreen();
});

test('searches as the user types', async () => {
  await openProjects(PROJECTS);

  fireEvent.changeText(
    await screen.findByLabelText('Project or client'),
    'birch',
  );
  await advanceTime(1000);

  expect(await screen.findByText('Birch Lane staircase')).toBeOnTheScreen();
  expect(screen.queryByText('Alder Street kitchen')).toBeNull();
});

test('leads an empty company to its first project', async () => {
  await openProjects([]);

  await pressButton('Start a project');

  expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
});

test('is denied to a field user', async () => {
  await openProjects(PROJECTS, 'field');

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});
