import {createDateFormatters} from '~utils/dateFormat';
import {buildJob} from '../../dev/fakeServer/jobs';
import {buildReminders} from './reminders';

const {formatTime} = createDateFormatters('America/Los_Angeles');
const JOB = buildJob();
const NEXT_DAY_JOB = {
  ...JOB,
  id: 'next',
  start: '2027-01-12T17:00:00Z',
  end: '2027-01-12T20:00:00Z',
};

const buildAt = (instant, jobs, runningWorkOrderId) =>
  buildReminders({
    jobs,
    runningWorkOrderId,
    now: Date.parse(instant),
    formatTime,
  });

const getIds = reminders => reminders.map(reminder => reminder.id);

test("reminds 30 minutes before a job, in the company's time", () => {
  expect(buildAt('2027-01-11T15:00:00Z', [JOB])).toEqual([
    {
      id: 'start-job',
      title: 'Fit wall units starts at 9:00 AM',
      body: '418 Alder St, Portland',
      link: 'jobs/job',
      at: Date.parse('2027-01-11T16:30:00Z'),
    },
  ]);
});

test('leaves out a reminder whose time has passed', () => {
  expect(buildAt('2027-01-11T16:45:00Z', [JOB])).toEqual([]);
});

test('leaves out a job whose work order is done', () => {
  const job = buildJob({workOrder: {status: 'done'}});

  expect(buildAt('2027-01-11T15:00:00Z', [job])).toEqual([]);
});

test('reminds at the end of the job whose timer runs, instead of before it', () => {
  expect(
    buildAt('2027-01-11T16:00:00Z', [JOB], JOB.workOrder.id),
  ).toMatchObject([{id: 'end-job', at: Date.parse(JOB.end)}]);
});

test("does not take today's overrunning timer for tomorrow's job", () => {
  const reminders = buildAt(
    '2027-01-11T21:00:00Z',
    [JOB, NEXT_DAY_JOB],
    JOB.workOrder.id,
  );

  expect(getIds(reminders)).toEqual(['start-next']);
});
