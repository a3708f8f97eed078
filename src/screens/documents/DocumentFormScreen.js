import {skipToken} from '@reduxjs/toolkit/query';
import {Banner, FormScreen, TextField} from '~components';
import {findPlaceholder} from '~domain/documents';
import useSaveForm from '~hooks/useSaveForm';
import {
  useCreateDocumentMutation,
  useGetDocumentQuery,
  useUpdateDocumentMutation,
} from '~services/documentService';
import BodyField from './components/BodyField';

// A template leaves a placeholder that it has no value for, such as an unknown address.
const validateFilled = text => {
  const placeholder = findPlaceholder(text);
  return placeholder && `Replace ${placeholder} with the real details.`;
};

/** Edits `documentId`, or adds a document to `projectId` that starts from `initialText`. */
const DocumentFormScreen = ({navigation, route}) => {
  const {documentId, projectId, initialText} = route.params;
  const query = useGetDocumentQuery(documentId ?? skipToken);
  const [createDocument] = useCreateDocumentMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  const form = useSaveForm({
    record: query.data,
    toFormValues: (text = initialText) => ({
      title: text?.title ?? '',
      body: text?.body ?? '',
    }),
    onCreate: (values, id) =>
      createDocument({id, projectId, ...values}).unwrap(),
    onSave: (values, target) => updateDocument({...target, ...values}).unwrap(),
  });

  const leaveForm = () =>
    documentId
      ? navigation.goBack()
      : navigation.replace('DocumentDetail', {documentId: form.recordId});

  return (
    <FormScreen
      title={documentId ? 'Edit document' : 'New document'}
      form={form}
      query={documentId && query}
      saveLabel={documentId ? 'Save' : 'Save draft'}
      successMessage={documentId ? 'Document saved' : 'Draft saved'}
      onSaved={leaveForm}>
      {query.data?.status === 'awaiting_signature' && (
        <Banner message="The crew already has this document. A phone with no signal keeps the earlier text until it reconnects." />
      )}
      <TextField
        name="title"
        label="Title"
        required
        validate={validateFilled}
      />
      <BodyField
        hint="The client reads this before signing."
        validate={validateFilled}
      />
    </FormScreen>
  );
};

export default DocumentFormScreen;
