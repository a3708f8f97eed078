import {skipToken} from '@reduxjs/toolkit/query';
import {useRef} from 'react';
import {Chip, Field, FormScreen, Row, TextField} from '~components';
import {TEMPLATE_PLACEHOLDERS} from '~domain/documents';
import useSaveForm from '~hooks/useSaveForm';
import {
  useCreateDocumentTemplateMutation,
  useGetDocumentTemplateQuery,
  useUpdateDocumentTemplateMutation,
} from '~services/documentTemplateService';
import BodyField from './components/BodyField';

const TemplateFormScreen = ({route}) => {
  const templateId = route.params?.templateId;
  const query = useGetDocumentTemplateQuery(templateId ?? skipToken);
  const [createTemplate] = useCreateDocumentTemplateMutation();
  const [updateTemplate] = useUpdateDocumentTemplateMutation();
  const cursorIndexRef = useRef(Infinity);
  const form = useSaveForm({
    record: query.data,
    toFormValues: template => ({
      title: template?.title ?? '',
      body: template?.body ?? '',
    }),
    onCreate: (values, id) => createTemplate({id, ...values}).unwrap(),
    onSave: (values, target) => updateTemplate({...target, ...values}).unwrap(),
  });

  const insertPlaceholder = placeholder => {
    const body = form.getValues('body');
    const index = cursorIndexRef.current;
    cursorIndexRef.current += placeholder.length;
    form.setValue(
      'body',
      body.slice(0, index) + placeholder + body.slice(index),
      {shouldDirty: true, shouldValidate: true},
    );
  };

  return (
    <FormScreen
      title={templateId ? 'Edit template' : 'New template'}
      form={form}
      query={templateId && query}
      successMessage="Template saved">
      <TextField name="title" label="Title" required />
      <BodyField
        onSelectionChange={event => {
          cursorIndexRef.current = event.nativeEvent.selection.end;
        }}
      />
      <Field
        label="Insert a detail"
        hint="Filled in from the project in each new document.">
        <Row wrap>
          {TEMPLATE_PLACEHOLDERS.map(placeholder => (
            <Chip
              key={placeholder}
              label={placeholder}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </Row>
      </Field>
    </FormScreen>
  );
};

export default TemplateFormScreen;
