const {fillFields, linkToRecord, pressButtons} = require('../sceneSteps');
const {
  DETAIL_STATES,
  FORM_STATES,
  LIST_STATES,
  SEARCH_STATES,
} = require('../states');

const marco = {link: linkToRecord('employees', 'marco')};

module.exports = [
  {
    name: 'alerts',
    screen: 'Alerts',
    link: 'alerts',
    extraVariants: [...LIST_STATES, 'tall'],
  },
  {name: 'settings', screen: 'Settings', link: 'settings'},
  {
    name: 'company',
    screen: 'CompanyForm',
    link: 'settings/company',
    extraVariants: FORM_STATES,
  },
  {
    name: 'pay-rules',
    screen: 'PayRulesForm',
    link: 'settings/pay-rules',
    extraVariants: FORM_STATES,
  },
  {
    name: 'employees',
    screen: 'Employees',
    link: 'employees',
    extraVariants: SEARCH_STATES,
  },
  {
    name: 'employee',
    screen: 'EmployeeDetail',
    ...marco,
    extraVariants: DETAIL_STATES,
  },
  {
    name: 'employee-rate',
    sheet: 'RateSheet',
    ...marco,
    extraVariants: FORM_STATES,
    fillForm: fillFields({'Hourly rate': '36'}),
    steps: pressButtons('Change rate'),
  },
  {
    name: 'employee-deactivate',
    ...marco,
    steps: pressButtons('More actions', 'Deactivate'),
  },
  {
    name: 'employee-form',
    screen: 'EmployeeForm',
    link: 'employees',
    extraVariants: FORM_STATES,
    fillForm: fillFields({
      Name: 'Ines Duarte',
      Email: 'ines@cedarstone.example',
      'Hourly rate': '31',
    }),
    steps: pressButtons('Add employee'),
  },
].map(scene => ({login: 'admin', ...scene}));
