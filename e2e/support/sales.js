const {randomUUID} = require('node:crypto');
const {getButton} = require('.');

const createContact = ({admin}, fields) =>
  admin.api.create('/contacts', {
    name: 'Ridgeway Renovations',
    type: 'client',
    ...fields,
  });

const buildLine = () => ({
  id: randomUUID(),
  description: 'Glass panel',
  quantity: '2',
  unitPrice: '150.00',
  taxRate: '0.1',
});

async function createQuote(company, lines, contactFields) {
  const contact = await createContact(company, contactFields);
  return company.admin.api.create('/quotes', {contactId: contact.id, lines});
}

async function submitSheet(page, values, buttonName = 'Save') {
  const sheet = page.getByRole('dialog');
  for (const [label, value] of Object.entries(values)) {
    await sheet.getByLabel(label, {exact: true}).fill(value);
  }
  await getButton(sheet, buttonName).click();
  await sheet.waitFor({state: 'detached'});
}

module.exports = {
  buildLine,
  createContact,
  createQuote,

  submitSheet,
};
