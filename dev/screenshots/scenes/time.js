const {getButton, getVisibleText} = require('../../browser/actions');
const {goOffline} = require('../../browser/network');
const {fillFields, pressButtons} = require('../sceneSteps');
const {
  DETAIL_STATES,
  FORM_STATES,
  LIST_STATES,
  SAVE_STATES,
} = require('../states');

async function findEntryLink(api, isMatch) {
  const {entries} = await api.get('/timesheet');
  return `time/entries/${entries.findLast(isMatch).id}`;
}

const getFinishedEntryLink = ({api}) =>
  findEntryLink(api, entry => entry.status === 'submitted');

const fillReason = fillFields({Reason: 'Started it by mistake'});

const finishedEntry = {login: 'jess', link: getFinishedEntryLink};

module.exports = [
  {name: 'time', screen: 'Time', extraVariants: LIST_STATES},
  {name: 'time-idle', login: 'jess'},
  {name: 'time-last-week', login: 'luis', steps: pressButtons('Previous week')},
  {
    name: 'time-paused-offline',
    async steps({page}) {
      await goOffline(page);
      await getButton(page, 'Pause').click();
      await getVisibleText(page, 'Waiting to sync').waitFor();
    },
  },
  {name: 'timer-picker', login: 'office', steps: pressButtons('Start a timer')},
  {name: 'timer-finish', sheet: 'FinishSheet', steps: pressButtons('Finish')},
  {
    name: 'entry-form',
    screen: 'TimeEntryForm',
    extraVariants: ['field-errors'],
    steps: pressButtons('Add time'),
  },
  {
    name: 'date-picker',
    sheet: 'DateTimeSheet',
    steps: pressButtons('Add time', /^Start date, /),
  },
  {
    name: 'entry',
    screen: 'OwnTimeEntry',
    extraVariants: DETAIL_STATES,
    link: ({api}) => findEntryLink(api, entry => entry.source === 'admin_edit'),
  },
  {
    name: 'entry-flagged',
    login: 'luis',
    link: ({api}) => findEntryLink(api, entry => entry.flags.length > 0),
  },
  {
    name: 'entry-correct',
    ...finishedEntry,
    extraVariants: SAVE_STATES,
    fillForm: fillReason,
    steps: pressButtons('Correct'),
  },
  {
    name: 'entry-delete',
    sheet: 'DeleteEntrySheet',
    ...finishedEntry,
    extraVariants: FORM_STATES,
    fillForm: fillReason,
    steps: pressButtons('Delete'),
  },
].map(scene => ({login: 'marco', link: 'time', ...scene}));
