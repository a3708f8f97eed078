import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';
import {
  useCreateProjectMutation,
  useUpdateProjectMutation,
} from '~services/projectService';

/** The form that edits `project`, or creates one from the `contactId` and `sourceId` in `defaults`. */
const useProjectForm = (project, defaults) => {
  const today = useToday();
  const [createProject] = useCreateProjectMutation();
  const [updateProject] = useUpdateProjectMutation();

  return useSaveForm({
    record: project,
    toFormValues: record => ({
      name: record?.name ?? '',
      contactId: record?.contactId ?? defaults.contactId ?? '',
      quoteId: '',
      sourceId: defaults.sourceId ?? '',
      startDate: today,
    }),
    fieldNames: {contact_archived: 'contactId'},
    onCreate: ({name, contactId, quoteId, sourceId, startDate}, id) =>
      createProject({
        id,
        name,
        contactId,
        quoteId: quoteId || undefined,
        copyFrom: sourceId ? {projectId: sourceId, startDate} : undefined,
      }).unwrap(),
    onSave: ({name, contactId}, target) =>
      updateProject({...target, name, contactId}).unwrap(),
  });
};

export default useProjectForm;
