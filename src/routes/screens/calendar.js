import {OFFICE_ROLES} from '~domain/roles';
import CalendarScreen from '~screens/calendar/CalendarScreen';

export default [
  {
    name: 'Calendar',
    component: CalendarScreen,
    roles: OFFICE_ROLES,
    path: 'calendar',
  },
];
