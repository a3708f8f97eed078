import {ADMIN_ROLES, OFFICE_ROLES} from '~domain/roles';
import useAlerts from '~hooks/alerts/useAlerts';
import AlertsScreen, {describeAlertCount} from '~screens/alerts/AlertsScreen';
import CompanyFormScreen from '~screens/settings/CompanyFormScreen';
import EmployeeDetailScreen from '~screens/settings/EmployeeDetailScreen';
import EmployeeFormScreen from '~screens/settings/EmployeeFormScreen';
import EmployeesScreen from '~screens/settings/EmployeesScreen';
import PayRulesFormScreen from '~screens/settings/PayRulesFormScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';

const useAlertCount = () => useAlerts().totalCount;
const useAlertsSubtitle = () => describeAlertCount(useAlertCount());

export default [
  {
    name: 'Alerts',
    component: AlertsScreen,
    roles: OFFICE_ROLES,
    path: 'alerts',
    useSubtitle: useAlertsSubtitle,
    useBadgeCount: useAlertCount,
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    roles: ADMIN_ROLES,
    path: 'settings',
    useSubtitle: () => 'Employees, overtime, company',
  },
  {
    name: 'CompanyForm',
    component: CompanyFormScreen,
    roles: ADMIN_ROLES,
    path: 'settings/company',
    tab: 'Settings',
  },
  {
    name: 'PayRulesForm',
    component: PayRulesFormScreen,
    roles: ADMIN_ROLES,
    path: 'settings/pay-rules',
    tab: 'Settings',
  },
  {
    name: 'Employees',
    component: EmployeesScreen,
    roles: ADMIN_ROLES,
    path: 'employees',
    tab: 'Settings',
    keepsTabBar: true,
    detailRoute: 'EmployeeDetail',
  },
  {
    name: 'EmployeeDetail',
    component: EmployeeDetailScreen,
    roles: ADMIN_ROLES,
    path: 'employees/:employeeId',
    tab: 'Settings',
    keepsTabBar: true,
  },
  {name: 'EmployeeForm', component: EmployeeFormScreen, roles: ADMIN_ROLES},
];
