const fs = require('node:fs');
const path = require('node:path');
const {createLocalTime, findZoneAtHour} = require('../api/localTime');
const {seedCompany} = require('./company');

const COMPANY_TIME_ZONE = 'America/Los_Angeles';
const MID_MORNING_HOUR = 10;
// Each seed can use the records that the earlier ones returned.
const FEATURES = [
  'sales',
  'projects',
  'calendar',
  'time',
  'projectProgress',
  'documents',
  'payroll',
];

/** Fills an empty database through the API, with dates relative to today. */
async function seedDatabase(stack, {isMidMorning}) {
  const timeZone = isMidMorning
    ? findZoneAtHour(MID_MORNING_HOUR)
    : COMPANY_TIME_ZONE;
  const context = {stack, ...createLocalTime(timeZone)};
  Object.assign(context, await seedCompany(context));
  const seedPaths = FEATURES.map(name => path.join(__dirname, `${name}.js`));
  for (const seedPath of seedPaths.filter(fs.existsSync)) {
    Object.assign(context, await require(seedPath)(context));
  }
}

module.exports = {seedDatabase};
