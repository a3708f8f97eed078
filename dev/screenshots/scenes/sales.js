const {getButton, pickFiles} = require('../../browser/actions');
const {goOffline, stallRequests} = require('../../browser/network');

const CLIENT_LIST = `Name,Company,Phone,Email,Notes
Amara Osei,,(503) 555-0161,amara.osei@mail.example,Prefers mornings
Dana Whitfield,,503-555-0142,,
Eli Rosen,Rosen Property Care,(503) 555-0165,eli at rosen,
Hana Sato,Sato Ceramics,(971) 555-0166,hana@satoceramics.example,
`;

const linkToRecord =
  (resource, search) =>
  async ({api}) =>
    `${resource}/${(await api.get(`/${resource}`, {search})).items[0].id}`;

const pressButtons =
  (...names) =>
  async ({page}) => {
    for (const name of names) {
      await page.getByRole('button', {name}).last().click();
    }
  };

const importFile =
  content =>
  async ({page}) => {
    await pressButtons('More actions', 'Import a CSV file')({page});
    await pickFiles(getButton(page, 'Choose a file'), {
      name: 'clients.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
  };

const contacts = {login: 'admin', link: 'contacts'};
const ridgeway = {login: 'admin', link: linkToRecord('contacts', 'ridgeway')};
const draftQuote = {login: 'office', link: linkToRecord('quotes', 'ridgeway')};

module.exports = [
  {name: 'contacts', ...contacts, isMain: true},
  {name: 'contacts-empty', login: 'emptyAdmin', link: 'contacts'},
  {
    name: 'contacts-loading',
    ...contacts,
    beforeOpen: ({page}) => stallRequests(page, '/contacts'),
  },
  {name: 'contacts-denied', login: 'marco', link: 'contacts'},
  {name: 'contacts-archived', login: 'admin', link: 'contacts/archived'},
  {
    name: 'contact-beside-list',
    ...contacts,
    variants: ['tablet'],
    steps: pressButtons('Dana Whitfield'),
  },
  {name: 'contact', ...ridgeway, variants: ['phone', 'dark', 'large-text']},
  {
    name: 'contact-offline',
    ...contacts,
    async steps({page, waitUntilIdle}) {
      await waitUntilIdle();
      await goOffline(page);
      await pressButtons('Dana Whitfield')({page});
    },
  },
  {
    name: 'contact-delete',
    login: 'admin',
    link: linkToRecord('contacts', 'whitfield'),
    steps: pressButtons('More actions', 'Delete or archive'),
  },
  {
    name: 'contact-form-duplicate',
    ...contacts,
    async steps({page}) {
      await getButton(page, 'Add contact').click();
      await page.getByLabel('Name', {exact: true}).fill('Dana Whitfield');
      await page.getByText('You may already have').waitFor();
    },
  },
  {name: 'requirement', ...ridgeway, steps: pressButtons('Shower door')},
  {
    name: 'address-book',
    ...contacts,
    steps: pressButtons('More actions', 'Import from address book'),
  },
  {
    name: 'import-start',
    ...contacts,
    steps: pressButtons('More actions', 'Import a CSV file'),
  },
  {name: 'import-preview', ...contacts, steps: importFile(CLIENT_LIST)},
  {name: 'quotes', login: 'office', link: 'quotes', isMain: true},
  {name: 'quotes-empty', login: 'emptyAdmin', link: 'quotes'},
  {
    name: 'quote-client-picker',
    login: 'office',
    link: 'quotes',
    steps: pressButtons('New quote'),
  },
  {name: 'quote-draft', ...draftQuote, isMain: true},
  {
    name: 'quote-line',
    ...draftQuote,
    variants: ['phone', 'small'],
    async steps({page}) {
      await getButton(page, 'Add item').click();
      await page.getByLabel('Description').fill('shel');
      await page.getByText('Oak shelving').waitFor();
    },
  },
  {name: 'quote-email', ...draftQuote, steps: pressButtons('Email quote')},
  {
    name: 'quote-sent',
    login: 'office',
    link: linkToRecord('quotes', 'juniper'),
  },
  {
    name: 'quote-convert',
    login: 'office',
    link: linkToRecord('quotes', 'okafor'),
    steps: pressButtons('Convert to project'),
  },
];
