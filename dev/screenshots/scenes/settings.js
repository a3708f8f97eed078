const {getButton} = require('../../browser/actions');

const linkToMarco = async ({api}) => {
  const {items} = await api.get('/employees', {search: 'marco'});
  return `employees/${items[0].id}`;
};

module.exports = [
  {name: 'alerts', link: 'alerts', isMain: true},
  {name: 'alerts-empty', link: 'alerts', login: 'emptyAdmin'},
  {name: 'settings', link: 'settings', isMain: true},
  {name: 'company', link: 'settings/company', isMain: true},
  {name: 'pay-rules', link: 'settings/pay-rules', isMain: true},
  {name: 'employees', link: 'employees', isMain: true},
  {name: 'employee', link: linkToMarco, isMain: true},
  {
    name: 'employee-rate',
    link: linkToMarco,
    steps: ({page}) => getButton(page, 'Change rate').click(),
  },
  {
    name: 'employee-deactivate',
    link: linkToMarco,
    steps: async ({page}) => {
      await getButton(page, 'More actions').click();
      await getButton(page, 'Deactivate').click();
    },
  },
  {
    name: 'employee-form',
    link: 'employees',
    isMain: true,
    steps: ({page}) => getButton(page, 'Add employee').click(),
  },
].map(scene => ({login: 'admin', ...scene}));
