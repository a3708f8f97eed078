import {act, screen} from '@testing-library/react-native';
import {buildContact, buildRequirement} from '../../../dev/fakeServer/contacts';
import {buildProject} from '../../../dev/fakeServer/projects';
import {buildQuote} from '../../../dev/fakeServer/quotes';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const openApp = async (
  link,
  {signInAs = 'office', contact, editDatabase} = {},
) => {
  const phone = createTestPhone();
  phone.server.db.contacts.push(
    buildContact(contact),
    buildContact({
      id: 'glass',
      name: 'Cascade Glass',
      phone: '',
      type: 'supplier',
    }),
  );
  phone.server.db.requirements.push(buildRequirement());
  editDatabase?.(phone.server.db);
  await renderApp(phone, {signInAs, link});
  return phone;
};

describe('Contacts', () => {
  test('filters by type', async () => {
    await openApp('contacts');

    await pressByRole('radio', 'Suppliers');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Whitfield')).toBeNull();
  });

  test('searches the loaded list while offline', async () => {
    const phone = await openApp('contacts');
    await screen.findByText('Cascade Glass');
    await phone.setOffline(true);

    await enterText('Search contacts', '5035550142');

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
    expect(screen.queryByText('Cascade Glass')).toBeNull();
  });

  test('saves every field of a new contact', async () => {
    const {server} = await openApp('contacts');
    await pressButton('Add contact');

    await enterText('Name', 'Erik Lindqvist');
    await enterText('Company', 'Lindqvist Bakery');
    await enterText('Phone', '555 0156');
    await enterText('Email', 'erik@example.com');
    await enterText('Address', '840 SE Division St');
    await pressByRole('radio', 'Supplier');
    await pressButton('Save');

    expect(server.db.contacts.at(-1)).toMatchObject({
      name: 'Erik Lindqvist',
      companyName: 'Lindqvist Bakery',
      phone: '555 0156',
      email: 'erik@example.com',
      address: '840 SE Division St',
      type: 'supplier',
    });
  });

  test('warns of a likely duplicate', async () => {
    await openApp('contacts');
    await pressButton('Add contact');

    await enterText('Name', 'Dana Whitfield');

    expect(
      await screen.findByText(/You may already have this contact: Dana/),
    ).toBeOnTheScreen();
  });

  test('sends a contact that was added and edited offline', async () => {
    const phone = await openApp('contacts');
    await phone.setOffline(true);
    await pressButton('Add contact');
    await enterText('Name', 'Mei Chen');
    await pressButton('Save');
    await pressButton('Edit contact');
    await enterText('Phone', '555 0149');
    await pressButton('Save');

    await phone.setOffline(false);

    expect(phone.server.db.contacts.at(-1)).toMatchObject({
      name: 'Mei Chen',
      phone: '555 0149',
      version: 2,
    });
  });

  test('says nothing of earlier quotes for a contact that was added offline', async () => {
    const phone = await openApp('contacts');
    await phone.setOffline(true);
    await pressButton('Add contact');
    await enterText('Name', 'Mei Chen');

    await pressButton('Save');

    expect(screen.getByText('New quote')).toBeOnTheScreen();
    expect(screen.queryByText(/Any earlier ones/)).toBeNull();
  });

  test('counts no matches until the search is answered', async () => {
    const {server} = await openApp('contacts');
    await screen.findByText('Cascade Glass');
    server.holdNextResponse('GET /contacts');

    await enterText('Search contacts', 'zinc');
    await advanceTime(1000);

    expect(screen.queryByText(/\d+ match/)).toBeNull();
  });

  test('shares the export', async () => {
    const {server, device} = await openApp('contacts');
    server.setRoute('GET /contacts/export', () => 'Name');

    await pressButton('More actions');
    await pressButton('Export as CSV');

    expect(device.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'contacts.csv'}),
    );
  });
});

describe('an offline edit of a contact that someone else changed', () => {
  let stored;

  beforeEach(async () => {
    const phone = await openApp('contacts/dana');
    await phone.setOffline(true);
    await pressButton('Edit contact');
    await enterText('Phone', '555 0149');
    await pressButton('Save');
    [stored] = phone.server.db.contacts;
    Object.assign(stored, {address: '9 Birch Rd', version: 2});
    await phone.setOffline(false);
    await act(async () =>
      phone.device.systemBrowser.emitUrl('crewsquare://me'),
    );
  });

  test('shows what was typed', async () => {
    expect(await screen.findByText('Phone: 555 0149')).toBeOnTheScreen();
  });

  test('is saved by Retry, with their other changes kept', async () => {
    await pressButton('Retry Contact: Dana Whitfield');

    expect(stored).toMatchObject({phone: '555 0149', address: '9 Birch Rd'});
  });
});

describe('Contact detail', () => {
  test('lists the contact’s quotes', async () => {
    const {server} = await openApp('contacts/dana', {
      editDatabase: db => db.quotes.push(buildQuote()),
    });

    expect(screen.getByRole('button', {name: /Q-0001/})).toBeOnTheScreen();
    expect(server.getRequests('GET /quotes')[0].query.contactId).toBe('dana');
  });

  test('lists only the contact’s projects', async () => {
    const projects = [
      buildProject({contactId: 'dana'}),
      buildProject({id: 'other', contactId: 'glass', name: 'Showroom'}),
    ];

    await openApp('contacts/dana', {
      editDatabase: db => db.projects.push(...projects),
    });

    expect(screen.getByText('Alder Street kitchen')).toBeOnTheScreen();
    expect(screen.queryByText('Showroom')).toBeNull();
  });

  test.each([
    ['Call', 'openUrl', 'tel:5035550142'],
    ['Email', 'openUrl', 'mailto:dana@example.com'],
    ['Map', 'openMap', {address: '418 Alder St'}],
  ])('hands %s to the system', async (label, method, expected) => {
    const {device} = await openApp('contacts/dana');

    await pressButton(label);

    expect(device.systemBrowser[method]).toHaveBeenCalledWith(expected);
  });

  test('dials an extension after a pause', async () => {
    const contact = {phone: '(503) 555-0142 ext. 12'};
    const {device} = await openApp('contacts/dana', {contact});

    await pressButton('Call');

    expect(device.systemBrowser.openUrl).toHaveBeenCalledWith(
      'tel:5035550142,12',
    );
  });

  test('offers an office user no deletion', async () => {
    await openApp('contacts/dana');
    await screen.findByRole('button', {name: 'Edit contact'});

    expect(screen.queryByRole('button', {name: 'More actions'})).toBeNull();
  });

  test.each([
    [
      {sentQuoteCount: 1, projectCount: 1, futureAssignmentCount: 2},
      /archive with 1 quote and 1 project.*cancels 2 upcoming jobs/,
    ],
    [
      {requirementCount: 3, draftQuoteCount: 1},
      /also deletes 3 requirements and 1 draft quote/,
    ],
  ])('says what a deletion affects for %j', async (counts, expected) => {
    const {server} = await openApp('contacts/dana', {signInAs: 'admin'});
    server.setRoute('GET /contacts/:id/dependents', () => ({
      draftQuoteCount: 0,
      ...counts,
    }));

    await pressButton('More actions');
    await pressButton('Delete or archive');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(server.getRequests('DELETE /contacts/:id')).toEqual([]);
  });

  test('lets an admin restore an archived contact', async () => {
    const {server} = await openApp('contacts/dana', {
      signInAs: 'admin',
      contact: {archivedAt: '2027-01-04T10:00:00Z'},
    });

    await pressButton('Restore');

    expect(server.db.contacts[0].archivedAt).toBeUndefined();
  });

  test('removes a requirement offline', async () => {
    const phone = await openApp('contacts/dana');
    await pressButton(/Glass panel/);
    await phone.setOffline(true);

    await pressButton('Remove requirement');
    await pressButton('Remove');

    expect(screen.queryByRole('button', {name: /Glass panel/})).toBeNull();
    await phone.setOffline(false);
    expect(phone.server.db.requirements).toEqual([]);
  });

  test('makes one draft when New quote is repeated after a lost response', async () => {
    const {server} = await openApp('contacts/dana');
    server.dropNextResponse('POST /quotes');
    await pressButton('New quote');

    await pressButton('New quote');

    expect(server.getRequests('POST /quotes')).toHaveLength(2);
    expect(server.db.quotes).toHaveLength(1);
  });

  test('starts a quote from the requirements, at the default tax rate', async () => {
    const {server} = await openApp('contacts/dana');

    await pressButton('Start a quote');

    expect(server.db.quotes[0].lines).toMatchObject([
      {description: 'Glass panel', quantity: '2', taxRate: '0.1'},
    ]);
    expect(await screen.findByText(/1 item has no price/)).toBeOnTheScreen();
  });
});
