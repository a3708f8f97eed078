import {hasEnded, isDone} from './jobs';
import {MAX_TIMER_SECONDS} from './timers';

const LEAD_TIME_MS = 30 * 60 * 1000;

const buildStartReminder = (job, formatTime) => ({
  id: `start-${job.id}`,
  title: `${job.workOrder.title} starts at ${formatTime(job.start)}`,
  body: job.workOrder.address || job.project.name,
  link: `jobs/${job.id}`,
  at: Date.parse(job.start) - LEAD_TIME_MS,
});

const buildEndReminder = (job, formatTime) => ({
  id: `end-${job.id}`,
  title: 'Your timer is still running',
  body: `${job.workOrder.title} was due to end at ${formatTime(job.end)}.`,
  link: `jobs/${job.id}`,
  at: Date.parse(job.end),
});

/**
 * Returns the future reminders of `jobs`, which are in start order: 30 minutes
 * before each, and at the end of the one whose timer runs.
 */
export const buildReminders = ({jobs, runningWorkOrderId, now, formatTime}) => {
  const timedJob = jobs.find(
    job =>
      job.workOrder.id === runningWorkOrderId &&
      !hasEnded(job, now) &&
      hasEnded(job, now + MAX_TIMER_SECONDS * 1000),
  );
  const reminders = jobs
    .filter(job => job !== timedJob && !isDone(job))
    .map(job => buildStartReminder(job, formatTime));
  if (timedJob) {
    reminders.push(buildEndReminder(timedJob, formatTime));
  }
  return reminders.filter(reminder => reminder.at > now);
};
