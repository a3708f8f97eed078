const {addEmployee, createCompany} = require('../api/accounts');
const {TEST_LOGINS} = require('../identityProvider/testLogins');

const STAFF = {
  office: {role: 'office', phone: '(503) 555-0111', hourlyRate: '27.00'},
  marco: {role: 'field', phone: '(503) 555-0112', hourlyRate: '30.00'},
  jess: {role: 'field', phone: '(503) 555-0113', hourlyRate: '30.00'},
  priya: {role: 'field', phone: '(971) 555-0114', hourlyRate: '32.50'},
  luis: {role: 'field', phone: '(503) 555-0115', hourlyRate: '26.00'},
  sam: {role: 'field', phone: '(971) 555-0116', hourlyRate: '24.00'},
  theo: {role: 'field', phone: '(503) 555-0117', hourlyRate: '21.50'},
};

/** Every account that the seed knows, by key. */
const ACCOUNTS = {
  ...TEST_LOGINS,
  priya: {name: 'Priya Nair', email: 'priya@cedarstone.example'},
  luis: {name: 'Luis Barrera', email: 'luis@cedarstone.example'},
  sam: {name: 'Sam Keller', email: 'sam@cedarstone.example'},
  theo: {name: 'Theo Adeyemi', email: 'theo@cedarstone.example'},
};

const COMPANY_DETAILS = {
  address: '1420 SE Water Ave, Portland, OR 97214',
  phone: '(503) 555-0100',
  email: 'office@cedarstone.example',
  defaultTaxRate: '0.1',
  quoteTerms:
    'This quote is valid for 30 days. A 30% deposit books the work, and the balance is due within 14 days of completion. Our workmanship is guaranteed for two years.',
};

async function seedCompany({stack, timeZone}) {
  await createCompany(stack, {
    name: 'Hale Joinery',
    timeZone,
    admin: ACCOUNTS.emptyAdmin,
  });
  const admin = await createCompany(stack, {
    name: 'Cedar & Stone Installations',
    timeZone,
    admin: ACCOUNTS.admin,
  });
  const company = await admin.api.update('/company', COMPANY_DETAILS);
  await admin.api.update(`/employees/${admin.id}`, {
    phone: '(503) 555-0110',
    hourlyRate: '42.00',
  });

  const employees = {admin};
  for (const [key, fields] of Object.entries(STAFF)) {
    const {name, email} = ACCOUNTS[key];
    employees[key] = await addEmployee(stack, admin, {name, email, ...fields});
  }
  return {company, employees};
}

module.exports = {ACCOUNTS, seedCompany};
