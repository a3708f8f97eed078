import {useState} from 'react';
import {AddRow, Group, ListRow, QueryState, SectionHeader} from '~components';
import DocumentRow from '~components/documents/DocumentRow';
import useDocumentOverlay from '~hooks/documents/useDocumentOverlay';
import useOverlay from '~hooks/useOverlay';
import {useListDocumentsQuery} from '~services/documentService';
import {withCurrentData} from '~utils/queryResult';
import NewDocumentSheet from './NewDocumentSheet';

/** The documents section of Project Detail. */
const ProjectDocuments = ({project}) => {
  const projectId = project.id;
  const openOverlay = useOverlay();
  const query = withCurrentData(useListDocumentsQuery({projectId}));
  const documents = useDocumentOverlay(query.data?.items, projectId);
  const archivedDocuments =
    useListDocumentsQuery({projectId, archived: true}).currentData?.items ?? [];
  const [showsArchived, setShowsArchived] = useState(false);
  const rows = showsArchived ? [...documents, ...archivedDocuments] : documents;

  return (
    <>
      <SectionHeader
        title="Documents"
        action={
          archivedDocuments.length > 0 && {
            label: showsArchived ? 'Hide archived' : 'Show archived',
            onPress: () => setShowsArchived(!showsArchived),
          }
        }
      />
      <QueryState query={query} skeleton="rows" isCompact>
        <Group>
          {rows.length === 0 && (
            <ListRow
              title="No documents yet"
              subtitle="Add one for the client to sign on site."
              subtitleLines={0}
            />
          )}
          {rows.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
          {!project.archivedAt && (
            <AddRow
              label="Add document"
              onPress={() => openOverlay(NewDocumentSheet, {projectId})}
            />
          )}
        </Group>
      </QueryState>
    </>
  );
};

export default ProjectDocuments;
