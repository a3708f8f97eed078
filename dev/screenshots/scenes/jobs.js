const {getButton} = require('../../browser/actions');
const {failRequests} = require('../../browser/network');
const {linkToJob} = require('../sceneSteps');
const {DETAIL_STATES, LIST_STATES} = require('../states');

// The seeded site of the Alder Street kitchen.
const ALDER_STREET = {latitude: 45.5191, longitude: -122.6757};

const kitchenJobLink = linkToJob('Fit base and wall units');

const atSite = {
  options: {geolocation: ALDER_STREET},
  // Hides the seeded timers, so that no job is under way.
  beforeOpen: ({page}) => failRequests(page, '/timesheet'),
};

module.exports = [
  {name: 'jobs', screen: 'Jobs', link: 'jobs', extraVariants: LIST_STATES},
  {name: 'jobs-at-site', ...atSite},
  {
    name: 'earlier-jobs',
    screen: 'EarlierJobs',
    link: 'earlier-jobs',
    extraVariants: LIST_STATES,
  },
  {
    name: 'job',
    screen: 'JobDetail',
    link: kitchenJobLink,
    extraVariants: [...DETAIL_STATES, 'tall'],
  },
  {
    name: 'job-beside-list',
    variants: ['tablet', 'portrait'],
    steps: ({page}) =>
      getButton(page, /Fit base.*Alder/)
        .first()
        .click(),
  },
  {name: 'job-at-site', ...atSite, link: kitchenJobLink},
  {name: 'job-new', link: linkToJob('Install shower screen')},
  {
    name: 'job-cancelled',
    beforeOpen: ({page}) =>
      failRequests(page, '/jobs/', {status: 404, code: 'job_cancelled'}),
    link: 'jobs/cancelled',
  },
].map(scene => ({login: 'marco', ...scene}));
