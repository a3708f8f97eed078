import {fireEvent, screen} from '@testing-library/react-native';
import {Screen} from '~components';
import SCREENS from '~routes/screens';
import ProjectDocuments from '~screens/projects/components/ProjectDocuments';
import {buildDocument} from '../../../dev/fakeServer/documents';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const SIGNED = {
  status: 'signed',
  signature: {
    id: 'signature',
    signerName: 'Dana Whitfield',
    signedAt: '2027-01-11T15:30:00Z',
    capturedByName: 'Felix Grant',
  },
};

const ProjectScreen = () => (
  <Screen title="Project">
    <ProjectDocuments project={{id: 'project'}} />
  </Screen>
);

let phone;
let db;

beforeEach(() => {
  phone = createTestPhone();
  ({db} = phone.server);
});

const openProject = () =>
  renderApp(phone, {
    signInAs: 'office',
    screens: [...SCREENS, {name: 'Test', component: ProjectScreen, path: 'p'}],
    link: 'p',
  });

const openDocument = async fields => {
  db.documents.push(buildDocument(fields));
  await openProject();
  await pressButton(/Completion sign-off/);
};

const startFromTemplate = async body => {
  db.documentTemplates.push({id: 'template', title: 'Handover', body});
  await openProject();
  await pressButton('Add document');
  await pressButton('Handover');
};

const queryButton = name => screen.queryByRole('button', {name});

describe('a new document', () => {
  test('starts from a template and opens as a draft', async () => {
    await startFromTemplate('All keys were returned.');

    await pressButton('Save draft');

    expect(db.documents).toMatchObject([
      {projectId: 'project', body: 'All keys were returned.'},
    ]);
    expect(queryButton('Send for signature')).toBeVisible();
  });

  test('is not saved with an unfilled placeholder', async () => {
    await startFromTemplate('The work at {address} is complete.');

    await pressButton('Save draft');

    expect(screen.getByText(/^Replace \{address\}/)).toBeVisible();
    expect(db.documents).toEqual([]);
  });
});

describe('an unsigned document', () => {
  test('can be signed once it is sent', async () => {
    await openDocument({status: 'draft'});

    await pressButton('Send for signature');

    expect(queryButton('Collect signature')).toBeVisible();
  });

  test('can be edited', async () => {
    await openDocument();
    await pressButton('More actions');
    await pressButton('Edit');

    fireEvent.changeText(screen.getByLabelText('Text'), 'Edited');
    await pressButton('Save');

    expect(db.documents).toMatchObject([{body: 'Edited', version: 2}]);
  });

  test('is deleted after a confirmation', async () => {
    await openDocument({status: 'draft'});
    await pressButton('More actions');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No documents yet')).toBeVisible();
  });

  test('can be restored from the archive', async () => {
    db.documents.push(buildDocument({archivedAt: '2027-01-10T00:00:00Z'}));
    await openProject();
    await pressButton('Show archived');
    await pressButton(/Completion sign-off/);

    await pressButton('Restore');

    expect(queryButton('Collect signature')).toBeVisible();
  });

  test('opens for signing offline from the project’s list', async () => {
    db.documents.push(buildDocument());
    await openProject();
    await phone.setOffline(true);

    await pressButton(/Completion sign-off/);
    await pressButton('Collect signature');

    expect(screen.getByLabelText('Signature pad')).toBeVisible();
  });
});

describe('a signed document', () => {
  test('says who signed and when', async () => {
    await openDocument(SIGNED);

    expect(screen.getByText('Signed by Dana Whitfield')).toBeVisible();
    expect(screen.getByText(/^Today, 7:30 AM/)).toBeVisible();
  });

  test('has no Edit or Delete', async () => {
    await openDocument(SIGNED);

    expect(queryButton('Share PDF')).toBeVisible();
    expect(queryButton('More actions')).toBeNull();
  });

  test('is shared as a PDF', async () => {
    phone.server.setRoute('GET /documents/:id/pdf', () => '%PDF');
    await openDocument(SIGNED);

    await pressButton('Share PDF');

    expect(phone.device.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'Completion sign-off.pdf'}),
    );
  });
});

describe('templates', () => {
  const openTemplates = () =>
    renderApp(phone, {signInAs: 'office', link: 'document-templates'});

  test('inserts a placeholder at the cursor', async () => {
    await openTemplates();
    await pressButton('Add template');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Handover');
    fireEvent.changeText(screen.getByLabelText('Text'), 'I, , agree.');
    fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
      nativeEvent: {selection: {start: 3, end: 3}},
    });

    await pressButton('{client}');
    await pressButton('Save');

    expect(db.documentTemplates).toMatchObject([{body: 'I, {client}, agree.'}]);
  });

  test('deletes one after a confirmation', async () => {
    db.documentTemplates.push({id: 'template', title: 'Handover', body: '-'});
    await openTemplates();

    await pressButton('Delete Handover');
    await pressButton('Delete');

    expect(screen.getByText('No templates yet')).toBeVisible();
  });
});
