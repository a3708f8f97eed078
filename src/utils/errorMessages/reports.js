export default {
  entries_unapproved:
    'Some time isn’t approved yet. Approve it, then close the period.',
  not_a_pay_period:
    'The pay period settings have changed. Check the dates, then close again.',
  pay_changed:
    'The amount has just changed. Check the new figures, then close again.',
  period_already_closed: 'This pay period is already closed.',
  period_not_started: 'This pay period hasn’t started yet.',
  timers_running: 'A timer is still running. Stop it, then close the period.',
};
