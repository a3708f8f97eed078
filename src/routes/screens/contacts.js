import {OFFICE_ROLES} from '~domain/roles';
import AddressBookScreen from '~screens/contacts/AddressBookScreen';
import ArchivedContactsScreen from '~screens/contacts/ArchivedContactsScreen';
import ContactDetailScreen from '~screens/contacts/ContactDetailScreen';
import ContactFormScreen from '~screens/contacts/ContactFormScreen';
import ContactImportScreen from '~screens/contacts/ContactImportScreen';
import ContactsScreen from '~screens/contacts/ContactsScreen';
import JobContactsScreen from '~screens/contacts/JobContactsScreen';

export default [
  {
    name: 'Contacts',
    component: ContactsScreen,
    DeniedComponent: JobContactsScreen,
    path: 'contacts',
    detailRoute: 'ContactDetail',
  },
  {
    name: 'ArchivedContacts',
    component: ArchivedContactsScreen,
    path: 'contacts/archived',
    tab: 'Contacts',
    detailRoute: 'ContactDetail',
    keepsTabBar: true,
  },
  {name: 'ContactImport', component: ContactImportScreen},
  {name: 'AddressBook', component: AddressBookScreen},
  {name: 'ContactForm', component: ContactFormScreen},
  {
    name: 'ContactDetail',
    component: ContactDetailScreen,
    DeniedComponent: JobContactsScreen,
    path: 'contacts/:contactId',
    tab: 'Contacts',
    keepsTabBar: true,
  },
].map(screen => ({...screen, roles: OFFICE_ROLES}));
