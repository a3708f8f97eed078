const {getButton, pickFiles} = require('../../browser/actions');
const {fillFields, linkToRecord, pressButtons} = require('../sceneSteps');
const {
  DETAIL_STATES,
  FORM_STATES,
  QUERY_STATES,
  SAVE_STATES,
  SEARCH_STATES,
} = require('../states');

const CLIENT_LIST = `Name,Company,Phone,Email,Notes
Amara Osei,,(503) 555-0161,amara.osei@mail.example,Prefers mornings
Dana Whitfield,,503-555-0142,,
Eli Rosen,Rosen Property Care,(503) 555-0165,eli at rosen,
Hana Sato,Sato Ceramics,(971) 555-0166,hana@satoceramics.example,
`;

const chooseAction = label => pressButtons('More actions', label);

async function importClientList({page}) {
  await chooseAction('Import a CSV file')({page});
  await pickFiles(getButton(page, 'Choose a file'), {
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CLIENT_LIST),
  });
}

/** The seed archives nobody. */
const listSuppliersAsArchived = ({page}) =>
  page.route('**/api/contacts?archived=true*', route =>
    route.fallback({
      url: route.request().url().replace('archived=true', 'type=supplier'),
    }),
  );

const contacts = {link: 'contacts'};
const ridgeway = {link: linkToRecord('contacts', 'ridgeway')};
const draftQuote = {link: linkToRecord('quotes', 'ridgeway')};

module.exports = [
  {
    name: 'contacts',
    screen: 'Contacts',
    ...contacts,
    extraVariants: SEARCH_STATES,
  },
  {name: 'contacts-denied', login: 'marco', ...contacts},
  {
    name: 'contacts-archived',
    screen: 'ArchivedContacts',
    link: 'contacts/archived',
    beforeOpen: listSuppliersAsArchived,
    extraVariants: [...QUERY_STATES, 'empty'],
  },
  {
    name: 'contact',
    screen: 'ContactDetail',
    ...ridgeway,
    extraVariants: DETAIL_STATES,
  },
  {
    name: 'contact-beside-list',
    ...contacts,
    variants: ['tablet', 'portrait'],
    steps: pressButtons(/Dana Whitfield/),
  },
  {
    name: 'contact-delete',
    link: linkToRecord('contacts', 'whitfield'),
    steps: chooseAction(/^Delete/),
  },
  {
    name: 'contact-form',
    screen: 'ContactForm',
    ...contacts,
    extraVariants: FORM_STATES,
    async steps({page}) {
      await getButton(page, 'Add contact').click();
      await page.getByLabel('Name', {exact: true}).fill('Dana Whitfield');
      await page.getByText('You may already have').waitFor();
    },
  },
  {
    name: 'requirement',
    sheet: 'RequirementSheet',
    ...ridgeway,
    extraVariants: FORM_STATES,
    fillForm: fillFields({Notes: 'Frosted glass'}),
    steps: pressButtons(/Shower door/),
  },
  {
    name: 'address-book',
    screen: 'AddressBook',
    ...contacts,
    extraVariants: ['no-results'],
    steps: chooseAction('Import from address book'),
  },
  {
    name: 'address-book-denied',
    ...contacts,
    options: {permissions: {contacts: 'denied'}},
    steps: chooseAction('Import from address book'),
  },
  {name: 'import-start', ...contacts, steps: chooseAction('Import a CSV file')},
  {
    name: 'import',
    screen: 'ContactImport',
    ...contacts,
    steps: importClientList,
  },
  {
    name: 'quotes',
    screen: 'Quotes',
    link: 'quotes',
    extraVariants: SEARCH_STATES,
  },
  {
    name: 'client-picker',
    sheet: 'SearchPickerSheet',
    link: 'quotes',
    extraVariants: ['no-results'],
    steps: pressButtons('New quote'),
  },
  {
    name: 'new-contact',
    sheet: 'NewContactSheet',
    link: 'quotes',
    extraVariants: FORM_STATES,
    fillForm: fillFields({Name: 'Amara Osei'}),
    steps: pressButtons('New quote', 'New contact'),
  },
  {
    name: 'quote',
    screen: 'QuoteDetail',
    ...draftQuote,
    extraVariants: DETAIL_STATES,
  },
  {
    name: 'quote-line',
    sheet: 'LineSheet',
    ...draftQuote,
    extraVariants: FORM_STATES,
    fillForm: fillFields({'Unit price': '120'}),
    async steps({page}) {
      await getButton(page, 'Add item').click();
      await page.getByLabel('Description').fill('shel');
      await page.getByText('Oak shelving').waitFor();
    },
  },
  {
    name: 'quote-texts',
    ...draftQuote,
    extraVariants: SAVE_STATES,
    steps: pressButtons('Edit'),
  },
  {
    name: 'quote-email',
    sheet: 'EmailSheet',
    ...draftQuote,
    extraVariants: FORM_STATES,
    steps: pressButtons('Email quote'),
  },
  {name: 'quote-sent', link: linkToRecord('quotes', 'juniper')},
  {
    name: 'quote-convert',
    sheet: 'ConvertSheet',
    link: linkToRecord('quotes', 'okafor'),
    extraVariants: FORM_STATES,
    steps: pressButtons('Convert to project'),
  },
].map(scene => ({login: 'admin', ...scene}));
