/** The accounts on the login page. The seed gives all but `unlinked` an employee. */
const TEST_LOGINS = {
  admin: {
    name: 'Alex Morgan',
    email: 'alex@cedarstone.example',
    description: 'Admin',
  },
  office: {
    name: 'Nora Feld',
    email: 'nora@cedarstone.example',
    description: 'Office',
  },
  marco: {
    name: 'Marco Ortiz',
    email: 'marco@cedarstone.example',
    description: 'Field',
  },
  jess: {
    name: 'Jess Tran',
    email: 'jess@cedarstone.example',
    description: 'Field',
  },
  emptyAdmin: {
    name: 'Robin Hale',
    email: 'robin@halejoinery.example',
    description: 'Admin of an empty company',
  },
  unlinked: {
    name: 'Casey Brook',
    email: 'casey@nowhere.example',
    description: 'No employee record',
  },
};

module.exports = {TEST_LOGINS};
