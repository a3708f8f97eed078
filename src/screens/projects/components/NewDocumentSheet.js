import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import {
  BottomSheet,
  Group,
  ListRow,
  QueryState,
  SectionHeader,
  Text,
} from '~components';
import useAction from '~hooks/useAction';
import {
  useFillDocumentTemplateMutation,
  useListDocumentTemplatesQuery,
} from '~services/documentTemplateService';

/** Starts a document of `projectId`, blank or from a template. */
const NewDocumentSheet = ({projectId, close}) => {
  const navigation = useNavigation();
  const query = useListDocumentTemplatesQuery();
  const [fillTemplate] = useFillDocumentTemplateMutation();

  const openScreen = (name, params) => {
    close();
    navigation.navigate(name, params);
  };

  const [startFromTemplate, isFilling] = useAction(async id => {
    const initialText = await fillTemplate({id, projectId}).unwrap();
    openScreen('DocumentForm', {projectId, initialText});
  });

  const renderTemplates = ({items}) =>
    items.length === 0 ? (
      <Text variant="caption">
        A template saves retyping: it fills in the client, address and project.
        Tap Manage to add one.
      </Text>
    ) : (
      <Group>
        {items.map(({id, title}) => (
          <ListRow
            key={id}
            icon={FileText}
            title={title}
            hasChevron
            disabled={isFilling}
            onPress={() => startFromTemplate(id)}
          />
        ))}
      </Group>
    );

  return (
    <BottomSheet title="New document">
      <Group>
        <ListRow
          icon={FilePlus}
          title="Blank document"
          hasChevron
          onPress={() => openScreen('DocumentForm', {projectId})}
        />
      </Group>
      <SectionHeader
        title="Templates"
        action={{
          label: 'Manage',
          onPress: () => openScreen('DocumentTemplates'),
        }}
      />
      <QueryState query={query} skeleton="rows" isCompact>
        {renderTemplates}
      </QueryState>
    </BottomSheet>
  );
};

export default NewDocumentSheet;
