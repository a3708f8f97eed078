import UpdateDraftBar from '~components/updates/UpdateDraftBar';
import {OFFICE_ROLES} from '~domain/roles';
import DocumentDetailScreen from '~screens/documents/DocumentDetailScreen';
import DocumentFormScreen from '~screens/documents/DocumentFormScreen';
import SignatureScreen from '~screens/documents/SignatureScreen';
import TemplateFormScreen from '~screens/documents/TemplateFormScreen';
import TemplatesScreen from '~screens/documents/TemplatesScreen';
import LatestUpdatesScreen from '~screens/updates/LatestUpdatesScreen';
import UpdateFormScreen from '~screens/updates/UpdateFormScreen';
import UpdatesScreen from '~screens/updates/UpdatesScreen';

export default [
  {
    name: 'DocumentDetail',
    component: DocumentDetailScreen,
    path: 'documents/:documentId',
    tab: 'Projects',
  },
  {name: 'DocumentForm', component: DocumentFormScreen, roles: OFFICE_ROLES},
  {
    name: 'Signature',
    component: SignatureScreen,
    path: 'documents/:documentId/signature',
    tab: 'Projects',
  },
  {
    name: 'DocumentTemplates',
    component: TemplatesScreen,
    roles: OFFICE_ROLES,
    path: 'document-templates',
    tab: 'Projects',
    keepsTabBar: true,
  },
  {
    name: 'DocumentTemplateForm',
    component: TemplateFormScreen,
    roles: OFFICE_ROLES,
  },
  {
    name: 'LatestUpdates',
    component: LatestUpdatesScreen,
    roles: OFFICE_ROLES,
    path: 'updates',
    useSubtitle: () => 'Notes and photos from site',
  },
  {name: 'Updates', component: UpdatesScreen, keepsTabBar: true},
  {
    name: 'UpdateForm',
    component: UpdateFormScreen,
    TabBarAccessory: UpdateDraftBar,
  },
];
