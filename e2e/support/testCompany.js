const {randomUUID} = require('node:crypto');
const {addEmployee, createCompany} = require('../../dev/api/accounts');
const {createLocalTime, findZoneAtHour} = require('../../dev/api/localTime');

const NOON = 12;

/** An email is unique across all the companies of a server. */
function createEmail() {
  return `${randomUUID().slice(0, 13)}@test.example`;
}

/**
 * Creates an empty company whose local time is between 12:00 and 13:00, so that
 * this morning is past and this afternoon is ahead whenever the test runs.
 */
async function createTestCompany(stack) {
  const timeZone = findZoneAtHour(NOON);
  const admin = await createCompany(stack, {
    name: 'Northgate Fitters',
    timeZone,
    admin: {name: 'Alex Morgan', email: createEmail()},
  });
  return {
    admin,
    ...createLocalTime(timeZone),
    addEmployee: fields =>
      addEmployee(stack, admin, {
        name: 'Marco Ortiz',
        email: createEmail(),
        role: 'field',
        hourlyRate: '30.00',
        ...fields,
      }),
  };
}

module.exports = {createEmail, createTestCompany};
