import {screen} from '@testing-library/react-native';
import {buildContact, buildRequirement} from '../../../dev/fakeServer/contacts';
import {buildQuote, buildQuoteLine} from '../../../dev/fakeServer/quotes';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const SURVEY_LINE = buildQuoteLine({
  id: 'survey',
  description: 'Site survey',
  quantity: '1',
  unitPrice: '80.00',
});

const openQuote = async (
  fields,
  {link = 'quotes/quote', signInAs = 'office', editDatabase} = {},
) => {
  const phone = createTestPhone();
  phone.server.db.contacts.push(buildContact());
  phone.server.db.quotes.push(buildQuote(fields));
  editDatabase?.(phone.server.db);
  await renderApp(phone, {signInAs, link});
  return phone;
};

const listDescriptions = ({db}) =>
  db.quotes[0].lines.map(line => line.description);

describe('Quotes', () => {
  test('is denied to a field user', async () => {
    await openQuote({}, {signInAs: 'field'});

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await openQuote({}, {link: 'quotes'});

    await pressByRole('radio', 'Accepted');

    expect(await screen.findByText('No accepted quotes')).toBeOnTheScreen();
  });

  test('records that a sent quote was declined', async () => {
    const {server} = await openQuote({status: 'sent'});

    await pressButton('Declined');
    await pressButton('Mark as declined');

    expect(server.db.quotes[0].status).toBe('declined');
  });

  test('starts a quote for a contact added in the picker', async () => {
    const {server} = await openQuote({}, {link: 'quotes'});
    await pressButton('New quote');
    await enterText('Search contacts', 'Mei Chen');

    await pressButton('New contact');
    await pressButton('Save');

    expect(server.db.contacts[1]).toMatchObject({
      id: server.db.quotes[1].contactId,
      name: 'Mei Chen',
    });
  });
});

describe('Line editor', () => {
  test('shows the total while a price is typed with a comma', async () => {
    await openQuote();
    await pressButton('Add item');

    await enterText('Unit price', '10,50');

    expect(screen.getByText('$341.55')).toBeOnTheScreen();
  });

  test.each([
    ['Quantity', '0', 'Enter more than 0.'],
    ['Unit price', '-1', 'Enter 0 or more.'],
  ])('refuses a %s of %s', async (label, text, expectedMessage) => {
    await openQuote();
    await pressButton(/^Glass panel/);

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('takes the price and tax of a suggestion', async () => {
    const suggestion = {
      description: 'Oak shelving',
      unitPrice: '120.00',
      taxRate: '0.0825',
    };
    const {server} = await openQuote(
      {},
      {editDatabase: db => db.quoteSuggestions.push(suggestion)},
    );
    await pressButton('Add item');
    await enterText('Description', 'oak');

    await pressButton(/Oak shelving/);
    await pressButton('Save');

    expect(server.db.quotes[0].lines[1]).toMatchObject({
      ...suggestion,
      unitPrice: '120',
    });
  });

  test('adds only the requirements that the quote lacks', async () => {
    const requirements = [
      buildRequirement(),
      buildRequirement({id: 'door', description: 'Door'}),
    ];
    const {server} = await openQuote(
      {},
      {editDatabase: db => db.requirements.push(...requirements)},
    );

    await pressButton('Add from requirements');

    expect(listDescriptions(server)).toEqual(['Glass panel', 'Door']);
  });

  test('saves a new order', async () => {
    const {server} = await openQuote({lines: [buildQuoteLine(), SURVEY_LINE]});

    await pressButton('Reorder Site survey');
    await pressButton('Move up');

    expect(listDescriptions(server)).toEqual(['Site survey', 'Glass panel']);
  });

  test('keeps a line that someone else added during an edit', async () => {
    const {server} = await openQuote();
    await pressButton(/^Glass panel/);
    await enterText('Description', 'Tinted panel');
    Object.assign(server.db.quotes[0], {
      version: 2,
      lines: [buildQuoteLine(), SURVEY_LINE],
    });

    await pressButton('Save');
    await screen.findByText(/Someone else changed this/);
    await pressButton('Save');

    expect(listDescriptions(server)).toEqual(['Tinted panel', 'Site survey']);
  });

  test('keeps the typed line while offline', async () => {
    const phone = await openQuote();
    await pressButton(/^Glass panel/);
    await enterText('Description', 'Tinted panel');
    await phone.setOffline(true);

    await pressButton('Save');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Tinted panel',
    );
  });

  test('goes away once the quote is marked as sent', async () => {
    await openQuote();

    await pressButton('Mark sent');
    await pressButton('Mark as sent');

    expect(
      await screen.findByRole('button', {name: 'Accepted'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add item'})).toBeNull();
  });
});

describe('Email', () => {
  test('goes to the contact’s address by default', async () => {
    await openQuote();

    await pressButton('Email quote');
    await pressButton('Send');

    expect(
      await screen.findByText('Sending to dana@example.com…'),
    ).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    const email = {
      id: 'email',
      referenceId: 'quote',
      recipient: 'dana@example.com',
      status: 'failed',
    };
    await openQuote(
      {status: 'sent'},
      {editDatabase: db => db.emails.push(email)},
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /The email to dana@example.com failed/,
    );
  });

  test('offers Share where it is not set up', async () => {
    const {device} = await openQuote(
      {},
      {editDatabase: db => (db.company.isEmailConfigured = false)},
    );

    await pressButton('Email quote');
    await pressButton('Share PDF');

    expect(device.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'Quote Q-0001.pdf'}),
    );
  });
});
