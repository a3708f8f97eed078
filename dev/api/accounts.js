const {runServerCommand} = require('../stack/server');
const {signIn} = require('./signIn');

/** Returns the Employee with its session's `token` and an `api` client. */
async function signInEmployee(stack, email) {
  const session = await signIn(stack, email);
  return {...(await session.api.get('/me')), ...session};
}

/** Creates a company with the operator's command, and signs its admin in. */
async function createCompany(stack, {name, timeZone, admin}) {
  await runServerCommand(stack, [
    'create-company',
    `--company-name=${name}`,
    `--time-zone=${timeZone}`,
    `--admin-name=${admin.name}`,
    `--admin-email=${admin.email}`,
  ]);
  return signInEmployee(stack, admin.email);
}

/** Adds an employee to the company of `admin`, and signs the employee in. */
async function addEmployee(stack, admin, fields) {
  await admin.api.create('/employees', fields);
  return signInEmployee(stack, fields.email);
}

module.exports = {createCompany, addEmployee};
