export default {
  assignment_overlap:
    'This overlaps another job or a day off. Make the change again on the Calendar to confirm it.',
  assignment_cancelled: 'This assignment has been cancelled.',
  crosses_midnight:
    'An assignment ends by midnight. Assign the hours after midnight separately.',
  employee_inactive: 'This person is no longer active.',
  work_order_closed:
    'This work order is archived, or its project was cancelled.',
  time_off_overlap: 'This person already has time off on one of these days.',
};
