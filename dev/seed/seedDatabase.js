const {createLocalTime, findZoneAtHour} = require('../api/localTime');
const {seedCompany} = require('./company');

const COMPANY_TIME_ZONE = 'America/Los_Angeles';
const MID_MORNING_HOUR = 10;
// Each seed can use the records that the earlier ones returned.
const FEATURE_SEEDS = [
  require('./sales'),
  require('./projects'),
  require('./calendar'),
  require('./time'),
  require('./projectProgress'),
  require('./documents'),
  require('./payroll'),
];

/** Fills an empty database through the API, with dates relative to today. */
async function seedDatabase(stack, {isMidMorning}) {
  const timeZone = isMidMorning
    ? findZoneAtHour(MID_MORNING_HOUR)
    : COMPANY_TIME_ZONE;
  const context = {stack, ...createLocalTime(timeZone)};
  Object.assign(context, await seedCompany(context));
  for (const seedFeature of FEATURE_SEEDS) {
    Object.assign(context, await seedFeature(context));
  }
}

module.exports = {seedDatabase};
