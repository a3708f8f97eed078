import {Group, SectionHeader} from '~components';
import DocumentRow from '~components/documents/DocumentRow';
import useDocumentOverlay from '~hooks/documents/useDocumentOverlay';

/** The documents section of Job Detail; nothing if the job has none. */
const JobDocumentList = ({job}) => {
  const documents = useDocumentOverlay(job.documents, job.project.id);

  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Documents" />
      <Group>
        {documents.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Group>
    </>
  );
};

export default JobDocumentList;
