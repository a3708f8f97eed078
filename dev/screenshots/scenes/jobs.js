const {getButton} = require('../../browser/actions');
const {
  failRequests,
  goOffline,
  stallRequests,
} = require('../../browser/network');

// The seeded site of the Alder Street kitchen.
const ALDER_STREET = {latitude: 45.5191, longitude: -122.6757};

/** Returns the `link` of a scene: the first job that has not ended and matches. */
const linkToJob =
  isMatch =>
  async ({api}) => {
    const {items} = await api.get('/jobs');
    const job = items.find(
      item => Date.parse(item.end) > Date.now() && isMatch(item),
    );
    return `jobs/${job.id}`;
  };

const linkToFullJob = linkToJob(job => job.attachments.length > 0);

/** Hides the seeded timers, so that no job is under way. */
const hideTimers = ({page}) => failRequests(page, '/timesheet');

module.exports = [
  {name: 'jobs', login: 'marco', isMain: true},
  {
    name: 'jobs-loading',
    login: 'marco',
    beforeOpen: ({page}) => stallRequests(page, '/jobs'),
  },
  {
    name: 'jobs-error',
    login: 'marco',
    beforeOpen: ({page}) => failRequests(page, '/jobs'),
  },
  {name: 'jobs-empty', login: 'emptyAdmin', link: 'jobs'},
  {
    name: 'jobs-offline',
    login: 'marco',
    variants: ['dark'],
    steps: ({page}) => goOffline(page),
  },
  {
    name: 'jobs-at-site',
    login: 'marco',
    options: {geolocation: ALDER_STREET},
    beforeOpen: hideTimers,
  },
  {
    name: 'earlier-jobs',
    login: 'marco',
    steps: ({page}) => getButton(page, 'Earlier jobs').click(),
  },
  {
    name: 'job',
    login: 'marco',
    variants: ['phone', 'small', 'dark', 'large-text', 'tall'],
    link: linkToFullJob,
  },
  {
    name: 'job-beside-list',
    login: 'marco',
    variants: ['tablet'],
    steps: ({page}) =>
      getButton(page, /Fit base.*Alder/)
        .first()
        .click(),
  },
  {
    name: 'job-at-site',
    login: 'marco',
    options: {geolocation: ALDER_STREET},
    beforeOpen: hideTimers,
    link: linkToFullJob,
  },
  {
    name: 'job-new',
    login: 'marco',
    link: linkToJob(job => job.status === 'assigned'),
  },
  {
    name: 'job-cancelled',
    login: 'marco',
    beforeOpen: ({page}) =>
      failRequests(page, '/jobs/', {status: 404, code: 'job_cancelled'}),
    link: 'jobs/cancelled',
  },
];
