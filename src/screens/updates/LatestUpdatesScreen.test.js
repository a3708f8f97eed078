import {screen} from '@testing-library/react-native';
import {buildProject} from '../../../dev/fakeServer/projects';
import {buildUpdate} from '../../../dev/fakeServer/updates';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

test('leads from an update to its project’s feed', async () => {
  const phone = createTestPhone();
  phone.server.db.projects.push(buildProject());
  phone.server.db.updates.push(buildUpdate());
  await renderApp(phone, {signInAs: 'office', link: 'updates'});

  await pressButton('Alder Street kitchen');

  expect(screen.getByRole('radio', {name: 'Docs & updates'})).toBeChecked();
});

test('is denied to a field user', async () => {
  await renderApp(createTestPhone(), {signInAs: 'field', link: 'updates'});

  expect(screen.getByText('Access denied')).toBeVisible();
});
