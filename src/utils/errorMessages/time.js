export default {
  before_start: 'The end must be after the start.',
  entry_approved: 'This time is approved. Ask an admin to change it.',
  entry_deleted: 'This entry was deleted, so it isn’t paid.',
  entry_overlap: 'These times overlap another entry.',
  entry_running: 'The timer is still running. Pause or finish it first.',
  entry_too_long: 'An entry can last at most 24 hours.',
  in_future: 'Time can’t be recorded in the future.',
  outside_entry: 'The break must be inside the entry.',
  period_closed: 'That pay period is closed. An admin must reopen it first.',
  timer_not_running: 'This timer has already stopped.',
};
