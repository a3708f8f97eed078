import {ADMIN_ROLES, OFFICE_ROLES} from '~domain/roles';
import EmployeePeriodScreen from '~screens/reports/EmployeePeriodScreen';
import PayPeriodScreen from '~screens/reports/PayPeriodScreen';
import ReportsScreen from '~screens/reports/ReportsScreen';

export default [
  {
    name: 'Reports',
    component: ReportsScreen,
    roles: OFFICE_ROLES,
    path: 'reports',
    detailRoute: 'EmployeePeriod',
  },
  {
    name: 'EmployeePeriod',
    component: EmployeePeriodScreen,
    roles: OFFICE_ROLES,
    path: 'reports/employees/:employeeId',
    tab: 'Reports',
  },
  {
    name: 'PayPeriod',
    component: PayPeriodScreen,
    roles: ADMIN_ROLES,
    path: 'pay-periods/:date',
    tab: 'Reports',
  },
];
