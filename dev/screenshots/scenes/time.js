const {getButton, getVisibleText, openTab} = require('../../browser/actions');
const {
  failRequests,
  goOffline,
  stallRequests,
} = require('../../browser/network');

async function findEntryLink(api, isMatch) {
  const {entries} = await api.get('/timesheet');
  return `time/entries/${entries.findLast(isMatch).id}`;
}

const getFinishedEntryLink = ({api}) =>
  findEntryLink(api, entry => entry.status === 'submitted');

/** Returns steps that press the named buttons in order. */
const pressButtons =
  (...names) =>
  async ({page}) => {
    for (const name of names) {
      await getButton(page, name).last().click();
    }
  };

module.exports = [
  {name: 'time', login: 'marco', link: 'time', isMain: true},
  {name: 'time-idle', login: 'jess', link: 'time'},
  {
    name: 'time-last-week',
    login: 'luis',
    link: 'time',
    steps: pressButtons('Previous week'),
  },
  {
    name: 'time-paused-offline',
    login: 'marco',
    link: 'time',
    steps: async ({page}) => {
      await goOffline(page);
      await getButton(page, 'Pause').click();
      await getVisibleText(page, 'Waiting to sync').waitFor();
    },
  },
  {
    name: 'time-loading',
    login: 'jess',
    link: 'time',
    beforeOpen: ({page}) => stallRequests(page, '/timesheet'),
  },
  {
    name: 'time-error',
    login: 'jess',
    link: 'time',
    beforeOpen: ({page}) =>
      failRequests(page, '/timesheet', {status: 500, code: 'internal'}),
  },
  {
    name: 'timer-bar',
    login: 'marco',
    link: 'time',
    isMain: true,
    steps: ({page}) => openTab(page, 'Jobs'),
  },
  {
    name: 'timer-on-job',
    login: 'marco',
    variants: ['phone', 'large-text'],
    link: async ({api}) => {
      const {timers} = await api.get('/timesheet');
      const {items} = await api.get('/jobs');
      const {workOrderId} = timers.at(-1);
      return `jobs/${items.find(job => job.workOrder.id === workOrderId).id}`;
    },
  },
  {
    name: 'timer-picker',
    login: 'office',
    link: 'time',
    steps: pressButtons('Start a timer'),
  },
  {
    name: 'timer-finish',
    login: 'marco',
    link: 'time',
    steps: pressButtons('Finish'),
  },
  {
    name: 'entry-form',
    login: 'marco',
    link: 'time',
    isMain: true,
    steps: pressButtons('Add time', 'Save'),
  },
  {
    name: 'entry-changed',
    login: 'marco',
    isMain: true,
    link: ({api}) => findEntryLink(api, entry => entry.source === 'admin_edit'),
  },
  {
    name: 'entry-flagged',
    login: 'luis',
    link: ({api}) => findEntryLink(api, entry => entry.flags.length > 0),
  },
  {
    name: 'entry-correct',
    login: 'jess',
    link: getFinishedEntryLink,
    steps: pressButtons('Correct'),
  },
  {
    name: 'entry-delete',
    login: 'jess',
    link: getFinishedEntryLink,
    steps: pressButtons('Delete'),
  },
];
