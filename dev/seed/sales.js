const {randomUUID} = require('node:crypto');
const {runQuery} = require('../stack/database');
const {CONTACTS, QUOTES, REQUIREMENTS} = require('./salesData');

async function seedContacts(api) {
  const contacts = {};
  for (const [key, fields] of Object.entries(CONTACTS)) {
    const [name, companyName, phone, email, address, type = 'client'] = fields;
    const body = {name, companyName, phone, email, address, type};
    contacts[key] = await api.create('/contacts', body);
  }
  return contacts;
}

async function seedRequirements(api, contacts) {
  for (const [key, items] of Object.entries(REQUIREMENTS)) {
    for (const [description, quantity, notes] of items) {
      const contactId = contacts[key].id;
      const body = {contactId, description, quantity, notes};
      await api.create('/requirements', body);
    }
  }
}

const buildLine = ([description, quantity, unitPrice, taxRate]) => ({
  id: randomUUID(),
  description,
  quantity,
  unitPrice,
  taxRate,
});

// The API dates a quote by the server's clock, so only SQL can give it an age.
function backdateQuote(stack, quote, ageDays) {
  return runQuery(
    stack.database,
    `UPDATE quotes SET created_at = created_at - $2::interval,
       sent_at = sent_at - $2::interval, answered_at = answered_at - $2::interval / 2
     WHERE id = $1`,
    [quote.id, `${ageDays} days`],
  );
}

async function seedQuotes(stack, api, contacts) {
  const quotes = {};
  for (const [key, {actions, ageDays, notes, lines}] of Object.entries(
    QUOTES,
  )) {
    quotes[key] = await api.create('/quotes', {
      contactId: contacts[key].id,
      notes,
      lines: lines.map(buildLine),
    });
    for (const action of actions) {
      quotes[key] = await api.post(`/quotes/${quotes[key].id}/${action}`);
    }
    await backdateQuote(stack, quotes[key], ageDays);
  }
  return quotes;
}

module.exports = async function seedSales({stack, employees}) {
  const {api} = employees.office;
  const contacts = await seedContacts(api);
  await seedRequirements(api, contacts);
  return {contacts, quotes: await seedQuotes(stack, api, contacts)};
};
