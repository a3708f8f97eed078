const {CONTACTS, REQUIREMENTS} = require('./salesData');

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

module.exports = async function seedSales({employees}) {
  const {api} = employees.office;
  const contacts = await seedContacts(api);
  await seedRequirements(api, contacts);
  return {contacts};
};
