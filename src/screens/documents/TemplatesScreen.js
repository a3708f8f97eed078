import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {
  EmptyState,
  HeaderButton,
  IconButton,
  ListRow,
  PagedList,
  Screen,
} from '~components';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import {
  useDeleteDocumentTemplateMutation,
  useListDocumentTemplatesQuery,
} from '~services/documentTemplateService';
import {showToast} from '~utils/toast';

const TemplatesScreen = ({navigation}) => {
  const query = useListDocumentTemplatesQuery();
  const askConfirmation = useConfirm();
  const [deleteTemplate] = useDeleteDocumentTemplateMutation();
  const openForm = templateId =>
    navigation.navigate('DocumentTemplateForm', {templateId});

  const [confirmAndDelete] = useAction(async ({id, title}) => {
    const isConfirmed = await askConfirmation({
      title: `Delete “${title}”?`,
      message: 'Documents made from this template stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTemplate(id).unwrap();
      showToast('Template deleted');
    }
  });

  return (
    <Screen
      title="Document templates"
      actions={
        <HeaderButton
          isMain
          icon={Plus}
          label="Add template"
          shortLabel="Add"
          onPress={openForm}
        />
      }
      isScrollable={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Files}
            title="No templates yet"
            message="Write a sign-off or an agreement once. Each project fills in its own client and address."
            action={{label: 'Add a template', onPress: openForm}}
          />
        }
        renderItem={template => (
          <ListRow
            icon={FileText}
            title={template.title}
            subtitle={template.body.replace(/\s+/g, ' ')}
            subtitleLines={2}
            onPress={() => openForm(template.id)}
            trailingControl={
              <IconButton
                icon={Trash}
                label={`Delete ${template.title}`}
                color="textSecondary"
                onPress={() => confirmAndDelete(template)}
              />
            }
          />
        )}
      />
    </Screen>
  );
};

export default TemplatesScreen;
